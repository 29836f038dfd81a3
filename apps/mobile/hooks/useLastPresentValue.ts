import { useState } from 'react';

/** Keeps a finished session on screen during the transition to its result. */
export function useLastPresentValue<Value>(value: Value | null | undefined): Value | null {
  const [lastValue, setLastValue] = useState(value ?? null);
  if (value !== null && value !== undefined && value !== lastValue) setLastValue(value);
  return value ?? lastValue;
}
