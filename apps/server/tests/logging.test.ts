import { DrizzleQueryError } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { describeError } from '../runtime/logging';

test('omits the parameters of a failed query', () => {
  const error = new DrizzleQueryError('select $1', ['user@example.test'], new Error('timeout'));
  expect(JSON.stringify(describeError(error))).not.toContain('user@example.test');
});

test('includes the cause of an error', () => {
  const error = new TypeError('fetch failed', { cause: new Error('connect ECONNREFUSED') });
  expect(describeError(error).reason).toBe('fetch failed: connect ECONNREFUSED');
});
