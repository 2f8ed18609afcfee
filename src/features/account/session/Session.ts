import {Mutex} from 'async-mutex';
import {
  beforeAuthStateChanged,
  EmailAuthProvider,
  onAuthStateChanged,
  reauthenticateWithCredential,
  sendPasswordResetEmail,
  signOut,
} from 'firebase/auth';
import {doc} from 'firebase/firestore';
import {z} from 'zod';
import {shallow} from 'zustand/vanilla/shallow';

import {callFunction} from '@/lib/server/callFunction';
import type {Connection} from '@/lib/server/connection';
import {deletePresenceRecord} from '@/lib/server/presenceStorage';
import {deleteQueue} from '@/lib/server/queueStorage';
import {clearServerCache} from '@/lib/server/serverCache';
import {ServerError, toServerError} from '@/lib/server/serverError';
import {subscribeToDocuments} from '@/lib/server/subscribeToDocuments';
import {awaitRequest} from '@/lib/server/timeout';
import {parseSetting} from '@/lib/settings/setting';
import {saveSettings} from '@/lib/settings/settingsStore';
import type {Storage} from '@/services/storage';
import type {FirebaseClient, Unsubscribe} from '@/services/types';
import {COLLECTIONS} from '@contracts/collections';
import {userProfileSchema, type UserProfile} from '@contracts/profile';

import {
  requestSignIn,
  requestSignUp,
  type Credentials,
  type ProfileFields,
} from './authRequests';
import {BLOCKED_PEOPLE_SETTING, MEMBER_SETTING, type Member} from './settings';

export const SIGN_IN_TIMEOUT_MS = 15_000;
const SIGN_OUT_TASK_TIMEOUT_MS = 5_000;

type SessionEndCause = 'revoked' | 'deleted';

/** Keeps MEMBER_SETTING and Firebase Auth in agreement. It calls Firebase for a guest only on request. */
export class Session {
  private readonly attemptMutex = new Mutex();
  private readonly signOutTasks = new Set<() => Promise<void>>();
  /** The email address of the sign-in or sign-up that the user is waiting for. */
  private pendingEmail: string | null = null;
  /** While true, the deletion screen reports the end of the session. */
  private isDeleting = false;
  private resolveLaunch: (() => void) | undefined;
  private readonly launch = new Promise<void>(resolve => {
    this.resolveLaunch = resolve;
  });

  constructor(
    private readonly connectFirebase: () => FirebaseClient,
    private readonly storage: Storage,
  ) {}

  /** Lets `connect` and `watch` start Firebase. Call it once the first screen is usable. */
  finishLaunch(): void {
    this.resolveLaunch?.();
  }

  isSignedInAs(userId: string): boolean {
    return this.getMember()?.userId === userId;
  }

  async connect(userId: string): Promise<Connection> {
    const {firestore, functions} = await this.restoreUser(userId);
    return {userId, firestore, functions};
  }

  /** Follows the member's profile, and ends the session when the server does. */
  watch(
    userId: string,
    onEnded: (cause: SessionEndCause) => void,
  ): Unsubscribe {
    let isStopped = false;
    let stopWatchingAuth: Unsubscribe | undefined;
    const handleEnd = (cause: SessionEndCause) => {
      if (this.isSignedInAs(userId)) {
        void (cause === 'deleted'
          ? this.forgetAccount(userId)
          : this.signOut());
        if (!this.isDeleting) {
          onEnded(cause);
        }
      }
    };

    void this.launch.then(() => {
      if (!isStopped) {
        const {auth} = this.connectFirebase();
        stopWatchingAuth = onAuthStateChanged(auth, user => {
          if (user?.uid !== userId) {
            handleEnd('revoked');
          }
        });
      }
    });
    const stopWatchingProfile = subscribeToDocuments({
      connect: () => this.connect(userId),
      createSource: firestore => doc(firestore, COLLECTIONS.users, userId),
      // Only a missing profile means deletion, so an invalid one must still arrive.
      schema: z.unknown(),
      onDocuments: ([data]) => {
        const profile = userProfileSchema.safeParse(data).data;
        if (profile) {
          this.updateProfile(userId, profile);
        } else if (data === undefined) {
          handleEnd('deleted');
        }
      },
    });
    return () => {
      isStopped = true;
      stopWatchingAuth?.();
      stopWatchingProfile();
    };
  }

  /** Stores profile fields that the server has confirmed. */
  updateProfile(userId: string, fields: Partial<UserProfile>): void {
    const member = this.getMember();
    if (member?.userId !== userId) {
      return;
    }
    const profile = {...member.profile, ...fields};
    if (!shallow(profile, member.profile)) {
      // The next launch fetches the profile again if this copy cannot be stored.
      this.saveMember({...member, profile}).catch(() => undefined);
    }
  }

  signIn(credentials: Credentials): Promise<Member> {
    return this.authenticate(credentials.email, client =>
      requestSignIn(client, credentials),
    );
  }

  signUp(credentials: Credentials, fields: ProfileFields): Promise<Member> {
    return this.authenticate(credentials.email, client =>
      requestSignUp(client, credentials, fields),
    );
  }

  /** Also resolves for an unknown address, so that it reveals nobody's membership. */
  async sendPasswordReset(email: string): Promise<void> {
    const request = sendPasswordResetEmail(this.connectFirebase().auth, email);
    await awaitRequest(request, SIGN_IN_TIMEOUT_MS).catch(error => {
      if (toServerError(error).reason !== 'invalid_credentials') {
        throw error;
      }
    });
  }

  /** Registers a last request for `runSignOutTasks`. */
  addSignOutTask(task: () => Promise<void>): Unsubscribe {
    this.signOutTasks.add(task);
    return () => void this.signOutTasks.delete(task);
  }

  /** Never rejects: a failed or slow task must not prevent a sign-out. */
  async runSignOutTasks(): Promise<void> {
    await Promise.allSettled(
      [...this.signOutTasks].map(task =>
        awaitRequest(task(), SIGN_OUT_TASK_TIMEOUT_MS),
      ),
    );
  }

  /** Keeps the account's queue and blocked people for its next sign-in. */
  async signOut(): Promise<void> {
    await this.saveMember(null);
    await Promise.all([
      this.clearStaleCache(),
      signOut(this.connectFirebase().auth),
    ]);
  }

  /** Deletes the cache of signed-out accounts. Never rejects: the next launch or sign-in retries. */
  async clearStaleCache(): Promise<void> {
    const userId = this.getMember()?.userId ?? null;
    await clearServerCache(this.storage.database, userId).catch(
      () => undefined,
    );
  }

  async deleteAccount({userId, email}: Member, password: string) {
    const {user, functions} = await awaitRequest(this.restoreUser(userId));
    const credential = EmailAuthProvider.credential(email, password);
    await awaitRequest(
      reauthenticateWithCredential(user, credential),
      SIGN_IN_TIMEOUT_MS,
    );
    this.isDeleting = true;
    try {
      await callFunction(functions, 'deleteAccount', {});
    } catch (error) {
      // When only the response is lost, `watch` has seen the deletion and ended the session.
      if (this.isSignedInAs(userId)) {
        throw error;
      }
    } finally {
      this.isDeleting = false;
    }
    await this.forgetAccount(userId);
  }

  private getMember(): Member | null {
    const settings = this.storage.settingsStore.getState();
    return parseSetting(MEMBER_SETTING, settings[MEMBER_SETTING.key]);
  }

  private saveMember(member: Member | null): Promise<void> {
    return saveSettings(this.storage.settingsStore, {
      [MEMBER_SETTING.key]: member,
    });
  }

  private async restoreUser(userId: string) {
    await this.launch;
    const client = this.connectFirebase();
    await client.auth.authStateReady();
    const user = client.auth.currentUser;
    if (user?.uid !== userId) {
      throw new ServerError('sign_in_required');
    }
    return {...client, user};
  }

  private authenticate(
    email: string,
    requestProfile: (client: FirebaseClient) => Promise<UserProfile>,
  ): Promise<Member> {
    return this.attemptMutex.runExclusive(async () => {
      if (this.getMember()) {
        await this.signOut();
      }
      await this.clearStaleCache();
      const client = this.connectFirebase();
      this.pendingEmail = email;
      // A request can succeed after its timeout, so this guard lasts until the request settles.
      const removeGuard = beforeAuthStateChanged(client.auth, user => {
        if (user && user.email !== this.pendingEmail) {
          throw new ServerError('timeout');
        }
      });
      try {
        const profile = await awaitRequest(
          requestProfile(client).finally(removeGuard),
          SIGN_IN_TIMEOUT_MS,
        );
        const member = {userId: profile.id, email, profile};
        await this.saveMember(member);
        return member;
      } catch (error) {
        // Not awaited: Auth queues it behind a session restore, which can take 60 s.
        void signOut(client.auth);
        throw error;
      } finally {
        this.pendingEmail = null;
      }
    });
  }

  private async forgetAccount(userId: string): Promise<void> {
    if (this.isSignedInAs(userId)) {
      await this.signOut();
    }
    const {settingsStore} = this.storage;
    const {[userId]: deletedList, ...otherLists} = parseSetting(
      BLOCKED_PEOPLE_SETTING,
      settingsStore.getState()[BLOCKED_PEOPLE_SETTING.key],
    );
    await saveSettings(settingsStore, {
      [BLOCKED_PEOPLE_SETTING.key]: otherLists,
    });
    await deleteQueue(userId);
    await deletePresenceRecord(userId);
  }
}
