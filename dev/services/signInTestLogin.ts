import {signInWithEmailAndPassword, type Auth} from 'firebase/auth';

import {TEST_LOGINS} from '../seed/testLogins';

export async function signInTestLogin(auth: Auth, email: string) {
  const login = TEST_LOGINS.find(candidate => candidate.email === email);
  if (!login) {
    throw new Error(`email must be one of TEST_LOGINS, received ${email}`);
  }
  await signInWithEmailAndPassword(auth, email, login.password);
}
