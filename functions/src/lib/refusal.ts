import {HttpsError, type FunctionsErrorCode} from 'firebase-functions/https';

import type {RefusalDetails, RefusalReason} from '@contracts/refusals';

const ERROR_CODES: Record<RefusalReason, FunctionsErrorCode> = {
  sign_in_required: 'unauthenticated',
  recent_sign_in_required: 'failed-precondition',
  profile_required: 'failed-precondition',
  account_deleted: 'permission-denied',
  account_suspended: 'permission-denied',
  invalid_request: 'invalid-argument',
  blocked_text: 'invalid-argument',
  rate_limited: 'resource-exhausted',
  group_not_found: 'not-found',
  group_full: 'failed-precondition',
  too_many_groups: 'failed-precondition',
  not_leader: 'permission-denied',
  member_not_found: 'not-found',
  start_date_out_of_range: 'out-of-range',
  contention: 'aborted',
};

export function createRefusal(
  reason: RefusalReason,
  field?: string,
): HttpsError {
  const details: RefusalDetails = field ? {reason, field} : {reason};
  const message = field ? `${reason}: ${field}` : reason;
  return new HttpsError(ERROR_CODES[reason], message, details);
}
