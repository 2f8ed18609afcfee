import {z} from 'zod';

import {
  isRetryableRefusal,
  refusalDetailsSchema,
  type RefusalReason,
} from '@contracts/refusals';

export type ServerErrorReason =
  | RefusalReason
  | 'network'
  | 'timeout'
  | 'permission_denied'
  | 'post_unavailable'
  | 'queue_full'
  | 'invalid_credentials'
  | 'invalid_email'
  | 'email_in_use'
  | 'weak_password'
  | 'too_many_attempts'
  | 'unknown';

/** Auth codes keep their prefix. Firestore and Functions share the unprefixed gRPC codes. */
const REASONS_BY_CODE: Partial<Record<string, ServerErrorReason>> = {
  aborted: 'contention',
  cancelled: 'network',
  'deadline-exceeded': 'timeout',
  // A callable reports a failed request as `internal`.
  internal: 'network',
  'permission-denied': 'permission_denied',
  'resource-exhausted': 'network',
  unauthenticated: 'sign_in_required',
  unavailable: 'network',
  unknown: 'network',
  'auth/email-already-in-use': 'email_in_use',
  'auth/invalid-email': 'invalid_email',
  // Production sends the first code where the emulator sends one of the next two.
  'auth/invalid-credential': 'invalid_credentials',
  'auth/user-not-found': 'invalid_credentials',
  'auth/wrong-password': 'invalid_credentials',
  'auth/network-request-failed': 'network',
  'auth/password-does-not-meet-requirements': 'weak_password',
  'auth/quota-exceeded': 'too_many_attempts',
  'auth/too-many-requests': 'too_many_attempts',
  'auth/user-disabled': 'account_suspended',
  'auth/weak-password': 'weak_password',
};

const refusalReasonSchema = refusalDetailsSchema.shape.reason;

const firebaseErrorSchema = z.object({
  code: z.string(),
  // A refusal from a newer server is still a refusal, whatever its code says.
  details: z
    .object({
      reason: refusalReasonSchema.or(z.literal('unknown')).catch('unknown'),
    })
    .optional()
    .catch(undefined),
});

function isRetryableReason(reason: ServerErrorReason): boolean {
  // The SDK sends a call without its ID token when the token's refresh fails on the network.
  if (['network', 'timeout', 'sign_in_required'].includes(reason)) {
    return true;
  }
  const refusal = refusalReasonSchema.safeParse(reason);
  return refusal.success && isRetryableRefusal(refusal.data);
}

export class ServerError extends Error {
  readonly reason: ServerErrorReason;
  /** Whether the same request can succeed when it is repeated. */
  readonly isRetryable: boolean;

  constructor(reason: ServerErrorReason, cause?: unknown) {
    super(`Server request failed with reason ${reason}`, {cause});
    this.name = 'ServerError';
    this.reason = reason;
    this.isRetryable = isRetryableReason(reason);
  }
}

/** Classifies an error of Auth, Firestore or a callable. Any other value has the reason `unknown`. */
export function toServerError(error: unknown): ServerError {
  if (error instanceof ServerError) {
    return error;
  }
  const {code = '', details} = firebaseErrorSchema.safeParse(error).data ?? {};
  return new ServerError(
    details?.reason ??
      REASONS_BY_CODE[code.replace(/^functions\//, '')] ??
      'unknown',
    error,
  );
}
