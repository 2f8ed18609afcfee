import {GrpcStatus} from 'firebase-admin/firestore';
import {onCall, type CallableOptions} from 'firebase-functions/https';

import {
  CALLABLES,
  type CallableName,
  type CallableRequest,
  type CallableResponse,
} from '@contracts/callables';
import {BLOCKED_TEXT_MESSAGE} from '@contracts/publicText';

import {hasErrorCode} from './firestore';
import {createRefusal} from './refusal';

interface CallContext {
  userId: string;
  signedInAt: number;
  now: number;
}

export type CallableHandler<Name extends CallableName> = (
  request: CallableRequest<Name>,
  context: CallContext,
) => Promise<CallableResponse<Name>>;

function parseRequest<Name extends CallableName>(name: Name, data: unknown) {
  const result = CALLABLES[name].request.safeParse(data);
  if (result.success) return result.data;

  const [issue] = result.error.issues;
  throw createRefusal(
    issue?.message === BLOCKED_TEXT_MESSAGE
      ? 'blocked_text'
      : 'invalid_request',
    issue?.path.join('.'),
  );
}

/** Adds authentication, request validation and the `contention` refusal to `handler`. */
export function defineCallable<Name extends CallableName>(
  name: Name,
  handler: CallableHandler<Name>,
  options: CallableOptions = {},
) {
  return onCall<unknown>(options, async ({auth, data}) => {
    if (!auth) throw createRefusal('sign_in_required');
    try {
      return await handler(parseRequest(name, data), {
        userId: auth.uid,
        signedInAt: auth.token.auth_time * 1000,
        now: Date.now(),
      });
    } catch (error) {
      throw hasErrorCode(error, GrpcStatus.ABORTED)
        ? createRefusal('contention')
        : error;
    }
  });
}
