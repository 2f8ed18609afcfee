import {z} from 'zod';

import {CALLABLES, type CallableResponse} from '@contracts/callables';
import {reportReasonSchema} from '@contracts/feed';
import {userProfileSchema} from '@contracts/profile';

import type {ServerErrorReason} from './serverError';

/** `deleteAccount` is absent on purpose: it must never run later than the user expects. */
const REQUEST_SCHEMAS = {
  saveProfile: CALLABLES.saveProfile.request,
  syncPresence: CALLABLES.syncPresence.request,
  createGroup: CALLABLES.createGroup.request,
  joinGroupByCode: CALLABLES.joinGroupByCode.request,
  deleteMembership: CALLABLES.deleteMembership.request,
  updateGroup: CALLABLES.updateGroup.request,
  removeMember: CALLABLES.removeMember.request,
  deleteGroup: CALLABLES.deleteGroup.request,
  pray: z.strictObject({postId: z.string()}),
  report: z.strictObject({postId: z.string(), reason: reportReasonSchema}),
  updateProfile: userProfileSchema.pick({country: true, shareInFeed: true}),
};

export type ActionType = keyof typeof REQUEST_SCHEMAS;
type WriteType = 'pray' | 'report' | 'updateProfile';

/**
 * Actions of one category are sent in order, until one stalls, and never wait for a retry in another.
 * Presence belongs with the profile, because a post needs its `shareInFeed`.
 */
export const ACTION_CATEGORIES = {
  saveProfile: 'profile',
  updateProfile: 'profile',
  syncPresence: 'profile',
  createGroup: 'groups',
  joinGroupByCode: 'groups',
  deleteMembership: 'groups',
  updateGroup: 'groups',
  removeMember: 'groups',
  deleteGroup: 'groups',
  pray: 'posts',
  report: 'posts',
} satisfies Record<ActionType, string>;

type ActionRequest<Type extends ActionType> = z.infer<
  (typeof REQUEST_SCHEMAS)[Type]
>;
export type ActionResponse<Type extends ActionType> = Type extends WriteType
  ? void
  : CallableResponse<Exclude<Type, WriteType>>;

/** A callable or a Firestore write. Each is safe to repeat. */
export type Action<Type extends ActionType = ActionType> = {
  [Key in Type]: {type: Key; request: ActionRequest<Key>};
}[Type];

export type ActionResult<Type extends ActionType> =
  | {status: 'sent'; response: ActionResponse<Type>}
  | {status: 'refused'; reason: ServerErrorReason};

export interface ActionOutcome<Type extends ActionType = ActionType> {
  action: Action<Type>;
  result: ActionResult<Type>;
  /** Whether a `submit` call received this result, and so shows it itself. */
  isAwaited: boolean;
}

const actionShapeSchema = z.object({
  type: z.object(REQUEST_SCHEMAS).keyof(),
  request: z.unknown(),
});

export const actionSchema = z.custom<Action>(value => {
  const action = actionShapeSchema.safeParse(value).data;
  return (
    action !== undefined &&
    REQUEST_SCHEMAS[action.type].safeParse(action.request).success
  );
}, 'action.request must match the schema of action.type');

export function isOutcomeOfType<Type extends ActionType>(
  outcome: {action: {type: ActionType}},
  type: Type,
): outcome is ActionOutcome<Type> {
  return outcome.action.type === type;
}
