import {readQueue} from '@/lib/server/queueStorage';

import {USER_ID} from './FastModel';

/** Applies the server's rule: the highest revision of each fast wins. */
function listVisibleFasts(requests) {
  const requestsByFastId = new Map();
  for (const request of requests) {
    const revision = requestsByFastId.get(request.fastId)?.revision ?? 0;
    if (request.revision >= revision) {
      requestsByFastId.set(request.fastId, request);
    }
  }
  return [...requestsByFastId.values()]
    .filter(({fast}) => fast !== null)
    .map(({fastId, fast}) => ({fastId, ...fast}));
}

export async function assertInvariants(model, phone) {
  const fasts = await phone.database.getAll(
    'SELECT startAt, endedAt FROM fasts ORDER BY rowid',
  );
  const queuedRequests = (await readQueue(USER_ID)).map(
    ({action}) => action.request,
  );

  // One comparison, because each `expect` call is slow.
  expect({
    hasAtMostOneOpenFast:
      fasts.filter(({endedAt}) => endedAt === null).length <= 1,
    fasts,
    notificationTimes: phone.pushService.pending
      .map(({fireAt}) => fireAt)
      .sort((first, second) => first - second),
    presencesOnceSent: listVisibleFasts([
      ...phone.sentRequests,
      ...queuedRequests,
    ]),
    hasUnsentRequestsOnline: phone.isOnline && queuedRequests.length > 0,
  }).toEqual({
    hasAtMostOneOpenFast: true,
    fasts: model.listFasts(),
    notificationTimes: model.listNotificationTimes(),
    presencesOnceSent: model
      .listPresences()
      .map(presence => ({fastId: phone.fastId, ...presence})),
    hasUnsentRequestsOnline: false,
  });
}
