import {useEffect} from 'react';

import type {Session} from '@/features/account/session/Session';
import {useSession} from '@/features/account/useAccount';

import {TEST_LOGINS} from '../seed/testLogins';

let mountedSession: Session | undefined;

/** Hands the app's session to `signInTestLogin`, which runs outside React. */
export function useSessionForTestApi() {
  const session = useSession();
  useEffect(() => {
    mountedSession = session;
  }, [session]);
}

export async function signInTestLogin(
  email: string,
  password = TEST_LOGINS.find(login => login.email === email)?.password,
) {
  if (password === undefined) {
    throw new Error(`password is required outside TEST_LOGINS, for ${email}`);
  }
  if (!mountedSession) {
    throw new Error('The app must render before signInTestLogin is called');
  }
  await mountedSession.signIn({email, password});
}
