import fc from 'fast-check';

import {
  addCheckIn,
  cancelFast,
  correctFast,
  deleteFast,
  endFast,
  pauseFast,
  startFast,
  updateFast,
} from '@/features/fasting/data/fastRepository';
import {HOUR_MS} from '@contracts/time';

import {
  DURATION_DAYS_BY_PLAN,
  USER_ID,
  UTC_OFFSET_HOURS_BY_ZONE,
} from './FastModel';

const PRIVATE_TEXT = 'private text';

const createHoursArbitrary = (min, max) => fc.integer({min, max});
const isUsuallyTrue = fc.constantFrom(true, true, false);
const sharingFields = {
  isShared: isUsuallyTrue,
  feedMessage: fc.constantFrom(null, 'Pray for us', 'Thank you'),
  groupId: fc.constantFrom(null, null, 'group-1', 'group-2'),
};

/**
 * `run` applies a command to the model and the phone. A write returns whether each
 * accepted it, as `[expected, actual]`. `fields` holds the arbitraries of its input.
 */
const COMMANDS = {
  start: {
    weight: 6,
    fields: {
      ...sharingFields,
      planId: fc.constantFrom(...Object.keys(DURATION_DAYS_BY_PLAN)),
      userId: fc.constantFrom(USER_ID, USER_ID, USER_ID, 'user-2', null),
      nonFoodSubject: fc.constantFrom(null, PRIVATE_TEXT),
      hours: fc.oneof(
        {weight: 2, arbitrary: fc.constant(0)},
        {weight: 2, arbitrary: createHoursArbitrary(-100, 30)},
        // Around the limit of 30 days.
        {weight: 1, arbitrary: createHoursArbitrary(715, 725)},
      ),
    },
    run: async (model, phone, {hours, ...fields}) => {
      const fast = {...fields, startAt: model.now + hours * HOUR_MS};
      return [
        model.startFast(fast),
        await phone.writeFast(startFast, {
          ...fast,
          timeZone: phone.timeZone,
          intention: PRIVATE_TEXT,
        }),
      ];
    },
  },
  pause: {
    weight: 4,
    run: async (model, phone) => [
      model.pauseFast(),
      await phone.writeFast(pauseFast, phone.fastId),
    ],
  },
  checkIn: {
    run: async (model, phone) => [
      model.hasStarted,
      await phone.writeFast(addCheckIn, {
        fastId: phone.fastId,
        mood: 3,
        note: PRIVATE_TEXT,
      }),
    ],
  },
  editStart: {
    weight: 2,
    fields: {hours: createHoursArbitrary(-60, 100)},
    run: async (model, phone, {hours}) => {
      const startAt = (model.openFast?.startAt ?? model.now) + hours * HOUR_MS;
      return [
        model.moveStart(startAt),
        await phone.writeFast(correctFast, {id: phone.fastId, startAt}),
      ];
    },
  },
  editSharing: {
    weight: 2,
    fields: sharingFields,
    run: async (model, phone, changes) => [
      model.updateFast(changes),
      await phone.writeFast(updateFast, {id: phone.fastId, ...changes}),
    ],
  },
  end: {
    weight: 2,
    run: async (model, phone) => [
      model.endFast(),
      await phone.writeFast(endFast, {
        id: phone.fastId,
        endAnswer: 'ended_early',
      }),
    ],
  },
  cancel: {
    run: async (model, phone) => [
      model.cancelFast(),
      await phone.writeFast(cancelFast, phone.fastId),
    ],
  },
  delete: {
    run: async (model, phone) => [
      model.deleteFast(),
      await phone.writeFast(deleteFast, phone.fastId),
    ],
  },
  changeProfile: {
    fields: {shareInFeed: isUsuallyTrue},
    run: (model, phone, {shareInFeed}) => {
      model.shareInFeed = phone.member.profile.shareInFeed = shareInFeed;
    },
  },
  changeClock: {
    weight: 6,
    fields: {
      hours: fc.oneof(
        createHoursArbitrary(1, 30),
        createHoursArbitrary(-60, 100),
      ),
    },
    run: (model, phone, {hours}) => {
      model.now = phone.now += hours * HOUR_MS;
    },
  },
  changeTimeZone: {
    fields: {
      timeZone: fc.constantFrom(...Object.keys(UTC_OFFSET_HOURS_BY_ZONE)),
    },
    run: (model, phone, {timeZone}) => {
      model.timeZone = phone.timeZone = timeZone;
    },
  },
  goOffline: {weight: 2, run: (_model, phone) => phone.setOnline(false)},
  goOnline: {run: (_model, phone) => phone.setOnline(true)},
  restart: {weight: 2, run: (_model, phone) => phone.launch()},
};

export const commandArbitrary = fc.oneof(
  ...Object.entries(COMMANDS).map(([type, {weight = 1, fields = {}}]) => ({
    weight,
    arbitrary: fc.record({
      type: fc.constant(type),
      input: fc.record(fields),
      shouldCrash: fc.constantFrom(false, false, false, true),
    }),
  })),
);

/** Returns whether the model and the phone accepted the command. Only a write can be refused. */
export async function runCommand(model, phone, {type, input}) {
  const [isAcceptedByModel, isAcceptedByPhone] = (await COMMANDS[type].run(
    model,
    phone,
    input,
  )) ?? [true, true];
  return {isAcceptedByModel, isAcceptedByPhone};
}
