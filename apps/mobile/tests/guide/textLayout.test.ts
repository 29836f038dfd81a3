import { getOffsetAtPoint } from '@/domain/textLayout';

const LINES = [
  { text: 'mmm iii ', x: 0, y: 0, width: 70, height: 30 },
  { text: 'aaaa', x: 0, y: 30, width: 40, height: 30 },
];

test.each([
  ['in a wide letter past the middle of the line', { x: 40, y: 10 }, 2],
  ['on the second line', { x: 25, y: 40 }, 10],
  ['left of a line', { x: -15, y: 40 }, 8],
  ['right of a line', { x: 300, y: 10 }, 7],
  ['above the text', { x: 50, y: -5 }, 0],
  ['below the text', { x: 5, y: 90 }, 11],
])('finds the character for a point %s', (_, point, expectedOffset) => {
  expect(getOffsetAtPoint(LINES, point)).toBe(expectedOffset);
});
