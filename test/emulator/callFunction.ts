import {
  CALLABLES,
  type CallableName,
  type CallableRequest,
  type CallableResponse,
} from '@contracts/callables';

import {getEmulatorHost, PROJECT_ID} from './environment';

/**
 * Calls a callable over HTTP and validates its response. A refusal rejects with
 * an error that has the `reason` and `field` of its details.
 */
export async function callFunction<Name extends CallableName>(
  name: Name,
  request: CallableRequest<Name>,
  idToken?: string,
): Promise<CallableResponse<Name>> {
  const host = getEmulatorHost('FUNCTIONS_EMULATOR_HOST');
  const response = await fetch(
    `http://${host}/${PROJECT_ID}/us-central1/${name}`,
    {
      method: 'POST',
      headers: {
        // The emulator can close an idle socket just as fetch reuses it.
        Connection: 'close',
        'Content-Type': 'application/json',
        ...(idToken && {Authorization: `Bearer ${idToken}`}),
      },
      body: JSON.stringify({data: request}),
    },
  );
  const {result, error} = await response.json();
  if (error)
    throw Object.assign(
      new Error(`${name} failed: ${error.message}`),
      error.details,
    );
  return CALLABLES[name].response.parse(result);
}
