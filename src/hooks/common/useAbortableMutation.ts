import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';

/** A mutation whose signal aborts on `cancel`, on the next call and on unmount. */
export function useAbortableMutation<Result, Input = void>(
  runTask: (signal: AbortSignal, input: Input) => Promise<Result>,
) {
  const controllerRef = useRef<AbortController>(undefined);
  useEffect(() => () => controllerRef.current?.abort(), []);

  const mutation = useMutation({
    mutationFn: (input: Input) => {
      controllerRef.current?.abort();
      controllerRef.current = new AbortController();
      return runTask(controllerRef.current.signal, input);
    },
  });
  return { ...mutation, cancel: () => controllerRef.current?.abort() };
}
