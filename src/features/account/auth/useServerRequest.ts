import {useMutation} from '@tanstack/react-query';
import {Keyboard} from 'react-native';

import {ServerError} from '@/lib/server/serverError';

/** A form's request. The form shows `error`; any other failure gets the app's error toast. */
export function useServerRequest<Input, Result>(
  request: (input: Input) => Promise<Result>,
  onSuccess?: (result: Result) => void,
) {
  const mutation = useMutation({
    mutationFn: request,
    onSuccess,
    // The input can hold a password, which must not outlive its screen in the mutation cache.
    gcTime: 0,
    meta: {isErrorHandled: error => error instanceof ServerError},
  });
  return {
    /** Ignores the keyboard's submit key while a request is in flight. */
    send(input: Input) {
      if (!mutation.isPending) {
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
