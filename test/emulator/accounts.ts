import {randomUUID} from 'node:crypto';

import type {CallableName, CallableRequest} from '@contracts/callables';
import type {UserProfile} from '@contracts/profile';

import {EMPTY_ACCOUNT, type Account} from '../../functions/src/lib/documents';
import {RATE_LIMITS, type RateLimitName} from '../../functions/src/lib/limits';
import {adminFirestore} from './adminFirestore';
import {callFunction} from './callFunction';
import {getEmulatorHost} from './environment';

interface Credentials {
  email: string;
  password: string;
}

/** Creates a signed-in Auth user without a profile. `call` runs a callable as that user. */
export async function createAuthUser({
  email = `${randomUUID()}@example.com`,
  password = 'test-password',
}: Partial<Credentials> = {}) {
  const host = getEmulatorHost('FIREBASE_AUTH_EMULATOR_HOST');
  const response = await fetch(
    `http://${host}/identitytoolkit.googleapis.com/v1/accounts:signUp?key=demo-api-key`,
    {
      method: 'POST',
      // The emulator can close an idle socket just as fetch reuses it.
      headers: {Connection: 'close', 'Content-Type': 'application/json'},
      body: JSON.stringify({email, password, returnSecureToken: true}),
    },
  );
  const {localId, idToken, error} = await response.json();
  if (error) throw new Error(`signUp failed for ${email}: ${error.message}`);

  return {
    userId: String(localId),
    email,
    password,
    idToken: String(idToken),
    call: <Name extends CallableName>(
      name: Name,
      request: CallableRequest<Name>,
    ) => callFunction(name, request, idToken),
  };
}

/** Creates a signed-in Auth user with the documents that `saveProfile` writes. */
export async function createAccount({
  email,
  password,
  displayName = 'Ruth',
  country = 'US',
  shareInFeed = true,
}: Partial<
  Credentials & Pick<UserProfile, 'displayName' | 'country' | 'shareInFeed'>
> = {}) {
  const user = await createAuthUser({email, password});
  const profile = {
    id: user.userId,
    displayName,
    country,
    shareInFeed,
    createdAt: Date.now(),
  };
  await adminFirestore
    .batch()
    .set(adminFirestore.doc(`users/${user.userId}`), profile)
    .set(adminFirestore.doc(`accounts/${user.userId}`), EMPTY_ACCOUNT)
    .commit();
  return {...user, displayName, profile};
}

export type TestAccount = Awaited<ReturnType<typeof createAccount>>;

export function createAccounts(count: number): Promise<TestAccount[]> {
  return Promise.all(
    Array.from({length: count}, (_, index) =>
      createAccount({displayName: `Member ${index + 1}`}),
    ),
  );
}

/** Sets server-only state, such as a suspension or a used-up rate limit. */
export async function updateAccountState(
  {userId}: TestAccount,
  state: Partial<Account>,
) {
  await adminFirestore.doc(`accounts/${userId}`).update(state);
}

export function exhaustRateLimit(account: TestAccount, name: RateLimitName) {
  const usage = {windowStartAt: Date.now(), count: RATE_LIMITS[name].maxCount};
  return updateAccountState(account, {rateLimits: {[name]: usage}});
}
