import {httpsCallable, type Functions} from 'firebase/functions';

import {
  CALLABLES,
  type CallableName,
  type CallableRequest,
  type CallableResponse,
} from '@contracts/callables';

import {awaitRequest} from './timeout';

/** Calls once, with a timeout, and validates the response. Rejects only with a ServerError. */
export function callFunction<Name extends CallableName>(
  functions: Functions,
  name: Name,
  request: CallableRequest<Name>,
): Promise<CallableResponse<Name>> {
  const callable = httpsCallable(functions, name);
  return awaitRequest(
    callable(request).then(({data}) => CALLABLES[name].response.parse(data)),
  );
}
