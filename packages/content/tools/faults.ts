import type { PackFault } from '../src/packRules';

export type Fault = PackFault;

/** Both limits are inclusive. */
export interface Range {
  min: number;
  max: number;
}

/** Returns one fault if `value` is outside `expected` (a range or an exact value), else none. */
export function checkValue(
  itemId: string,
  field: string,
  value: number,
  expected: Range | number,
): Fault[] {
  const range = typeof expected === 'number' ? { min: expected, max: expected } : expected;
  if (value >= range.min && value <= range.max) return [];
  const message = `Expected ${formatRange(range)}, found ${Number(value.toFixed(2))}`;
  return [{ itemId, field, message }];
}

export function formatFault({ itemId, field, message }: Fault): string {
  return `${itemId} (${field}): ${message}`;
}

function formatRange({ min, max }: Range): string {
  if (min === max) return `${min}`;
  return max === Infinity ? `at least ${min}` : `${min} to ${max}`;
}
