import { useEffect, useEffectEvent, useRef } from 'react';

/** Calls `onChange` when `value` changes from one defined value to another. */
export function useChangeEffect<Value>(
  value: Value | undefined,
  onChange: (previous: Value, next: Value) => void,
): void {
  const previousValue = useRef(value);
  const handleChange = useEffectEvent(onChange);

  useEffect(() => {
    const previous = previousValue.current;
    previousValue.current = value;
    if (previous !== undefined && value !== undefined && previous !== value) {
      handleChange(previous, value);
    }
  }, [value]);
}
