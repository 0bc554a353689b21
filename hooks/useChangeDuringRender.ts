import { useState } from 'react';

/**
 * Calls `adjustState` during the render in which `value` changes, so that the caller can update its
 * own state without first committing a stale frame, as an effect would.
 */
export function useChangeDuringRender<Value>(value: Value, adjustState: () => void) {
  const [previousValue, setPreviousValue] = useState(value);
  if (value !== previousValue) {
    setPreviousValue(value);
    adjustState();
  }
}
