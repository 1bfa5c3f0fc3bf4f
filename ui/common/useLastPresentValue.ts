import { useState } from 'react';

/** `value`, or the last one that was not null. A sheet uses it to keep its content while it slides away. */
export function useLastPresentValue<Value>(value: Value | null): Value | null {
  const [lastValue, setLastValue] = useState(value);
  if (value !== null && value !== lastValue) setLastValue(value);
  return value ?? lastValue;
}
