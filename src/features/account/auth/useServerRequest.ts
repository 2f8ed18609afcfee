import {useMutation} from '@tanstack/react-query';
import {useRef} from 'react';
import {Keyboard} from 'react-native';

import {ServerError} from '@/lib/server/serverError';

/** A form's request. The form shows `error`; any other failure gets the app's error toast. */
export function useServerRequest<Input, Result>(
  request: (input: Input) => Promise<Result>,
  onSuccess?: (result: Result) => void,
) {
  // `isPending` turns true one render late, which a double tap can beat.
  const isInFlightRef = useRef(false);
  const mutation = useMutation({
    mutationFn: request,
    onSuccess,
    onSettled: () => {
      isInFlightRef.current = false;
    },
    // The input can hold a password, which must not outlive its screen in the mutation cache.
    gcTime: 0,
    meta: {isErrorHandled: error => error instanceof ServerError},
  });
  return {
    /** Does nothing while a request is in flight. */
    send(input: Input) {
      if (!isInFlightRef.current) {
        isInFlightRef.current = true;
        Keyboard.dismiss();
        mutation.mutate(input);
      }
    },
    reset: mutation.reset,
    input: mutation.variables,
    isPending: mutation.isPending,
    isSuccess: mutation.isSuccess,
    error: mutation.error instanceof ServerError ? mutation.error : null,
  };
}
