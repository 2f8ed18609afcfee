import {z} from 'zod';

/** The `details` of every error that a callable throws on purpose. */
export const refusalDetailsSchema = z.object({
  reason: z.enum([
    'sign_in_required',
    'recent_sign_in_required',
    'profile_required',
    'account_deleted',
    'account_suspended',
    'invalid_request',
    'blocked_text',
    'rate_limited',
    'group_not_found',
    'group_full',
    'too_many_groups',
    'not_leader',
    'member_not_found',
    'start_date_out_of_range',
    'contention',
  ]),
  /** The dotted path of the request field, for `invalid_request` and `blocked_text`. */
  field: z.string().optional(),
});

export type RefusalDetails = z.infer<typeof refusalDetailsSchema>;
export type RefusalReason = RefusalDetails['reason'];

export function isRetryableRefusal(reason: RefusalReason): boolean {
  return reason === 'contention';
}
