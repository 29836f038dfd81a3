import { formatPercent } from '@/domain/format';

test('formatPercent rounds an exact half up', () => {
  expect(formatPercent(115 / 200)).toBe('58%');
});
