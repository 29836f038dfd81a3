import fc from 'fast-check';
import { getDaysUntilCheck, getPlanState, hasPremiumAccess } from '@/domain/entitlement';
import { DAY_MS } from '@/domain/time';

const CHECKED_AT = Date.parse('2027-01-10T12:00:00Z');
const SUBSCRIPTION = {
  userId: 'user-1',
  plan: 'monthly',
  status: 'active',
  expiresAt: CHECKED_AT + 30 * DAY_MS,
  lastCheckedAt: CHECKED_AT,
};

test.each([
  ['exactly 7 days after', 7 * DAY_MS, true],
  ['7 days and 1 ms after', 7 * DAY_MS + 1, false],
  ['exactly 1 day before', -DAY_MS, true],
  ['1 day and 1 ms before', -DAY_MS - 1, false],
])('subscription access %s lastCheckedAt', (_, offsetMs, expectedAccess) => {
  expect(hasPremiumAccess(SUBSCRIPTION, CHECKED_AT + offsetMs)).toBe(expectedAccess);
});

test.each([
  ['1 ms before day 5', 5 * DAY_MS - 1, null],
  ['on day 5', 5 * DAY_MS, 2],
  ['on day 7', 7 * DAY_MS, 1],
  ['after day 7', 7 * DAY_MS + 1, 0],
  ['with the clock set back 2 days', -2 * DAY_MS, 0],
])('getDaysUntilCheck %s', (_, offsetMs, expectedDays) => {
  expect(getDaysUntilCheck(SUBSCRIPTION, CHECKED_AT + offsetMs)).toBe(expectedDays);
});

test.each([
  ['active', 'unchecked'],
  ['cancelledActive', 'expired'],
])('a subscription last seen as %s is %s at expiresAt', (status, expectedState) => {
  const expiresAt = CHECKED_AT + DAY_MS;
  expect(getPlanState({ ...SUBSCRIPTION, status, expiresAt }, expiresAt)).toBe(expectedState);
});

describe('properties', () => {
  const OPTIONS = { seed: 7, numRuns: 500 };
  const timeArbitrary = fc
    .integer({ min: -240, max: 480 })
    .map((hours) => CHECKED_AT + hours * 3_600_000);
  const createEntitlementArbitrary = (...plans) =>
    fc.record({
      userId: fc.constant('user-1'),
      plan: fc.constantFrom(...plans),
      status: fc.constantFrom('active', 'cancelledActive', 'expired'),
      expiresAt: fc.option(timeArbitrary),
      lastCheckedAt: fc.constant(CHECKED_AT),
    });
  const assertProperty = (plans, predicate) =>
    fc.assert(fc.property(createEntitlementArbitrary(...plans), timeArbitrary, predicate), OPTIONS);

  test('lifetime gives access at any time', () => {
    assertProperty(['lifetime'], (entitlement, now) => hasPremiumAccess(entitlement, now));
  });

  test('the plan none never gives access', () => {
    assertProperty(['none'], (entitlement, now) => !hasPremiumAccess(entitlement, now));
  });

  test('a subscription gives access only while paid for and near its last check', () => {
    assertProperty(['monthly', 'yearly'], (entitlement, now) => {
      const isPaidFor = entitlement.status !== 'expired' && entitlement.expiresAt > now;
      const isNearCheck =
        now >= Date.parse('2027-01-09T12:00:00Z') && now <= Date.parse('2027-01-17T12:00:00Z');
      return hasPremiumAccess(entitlement, now) === (isPaidFor && isNearCheck);
    });
  });

  test('no clock setting reopens a subscription that a check found expired', () => {
    assertProperty(
      ['monthly', 'yearly'],
      (entitlement, now) => !hasPremiumAccess({ ...entitlement, status: 'expired' }, now),
    );
  });
});
