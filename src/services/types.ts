import type {FirebaseApp} from 'firebase/app';
import type {Auth} from 'firebase/auth';
import type {Firestore} from 'firebase/firestore';
import type {Functions} from 'firebase/functions';
import type {ComponentType, ReactElement, RefObject} from 'react';
import type {ColorSchemeName, TextInputProps, View} from 'react-native';

import type {SqlConnection} from '@/lib/database/types';
import type {MediaItem} from '@contracts/mediaCatalog';

export type Unsubscribe = () => void;

export interface Clock {
  /** Returns epoch ms. */
  getNow(): number;
  /** Returns the device's current IANA time zone. */
  getTimeZone(): string;
  /** Calls `listener` when the time or the zone may have jumped. */
  subscribe(listener: () => void): Unsubscribe;
}

export type PushPermission = 'granted' | 'denied' | 'undetermined';

export interface LocalNotification {
  id: string;
  /** Epoch ms. */
  fireAt: number;
  title: string;
  body: string;
  /** The route that a tap opens. */
  href: string;
}

export interface PushService {
  schedule(notification: LocalNotification): Promise<void>;
  cancel(id: string): Promise<void>;
  cancelAll(): Promise<void>;
  /** Returns the permission. With `shouldRequest`, it first shows the system prompt if it can. */
  permission(options?: {shouldRequest: boolean}): Promise<PushPermission>;
  /** Calls `listener` for each tapped notification, including one that launched the app. */
  subscribeToTaps(listener: (href: string) => void): Unsubscribe;
}

export interface DownloadOptions {
  signal: AbortSignal;
  /** `fraction` runs from 0 to 1. */
  onProgress(fraction: number): void;
}

export interface MediaStore {
  /** Returns the last known catalog without a request, or with `shouldRefresh` the server's. */
  list(options?: {shouldRefresh: boolean}): Promise<MediaItem[]>;
  /** Resolves when the file is verified and installed. Rejects with a DownloadError. */
  download(remotePath: string, options: DownloadOptions): Promise<void>;
  /** Returns the URI of the installed file, or null. Never store it: it changes on app updates. */
  localPath(remotePath: string): Promise<string | null>;
  remove(remotePath: string): Promise<void>;
}

export interface DatabaseFiles {
  openUserDatabase(): Promise<SqlConnection>;
  /** Opens the World English Bible that ships in the app. */
  openBundledBible(): Promise<SqlConnection>;
  /** Opens a downloaded database by the URI that `MediaStore.localPath` returned. */
  openDownloadedDatabase(uri: string): Promise<SqlConnection>;
}

export interface Network {
  /** Calls `listener` with the current state, then on every change. */
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
}

export interface PickedFile {
  sizeBytes: number;
  readText(): Promise<string>;
  /** Deletes the temporary copy that the picker made. */
  release(): void;
}

export interface Sharing {
  shareText(text: string): Promise<void>;
  shareJsonFile(fileName: string, json: string): Promise<void>;
  /** Shares a PNG of the rendered view. */
  shareImage(viewRef: RefObject<View | null>): Promise<void>;
  /** Returns null when the user cancels. */
  pickFile(): Promise<PickedFile | null>;
}

export interface DeviceLock {
  /** Returns whether the phone has a passcode or biometrics set up. */
  isAvailable(): Promise<boolean>;
  /** Returns whether the user passed the system prompt. */
  authenticate(promptMessage: string): Promise<boolean>;
  /** Blanks the app's thumbnail in Android's app switcher, which also blocks screenshots. */
  setPreviewHidden(isHidden: boolean): Promise<void>;
}

export interface FirebaseClient {
  app: FirebaseApp;
  auth: Auth;
  firestore: Firestore;
  functions: Functions;
}

export interface DateTimeInputProps {
  mode: 'date' | 'time';
  label: string;
  /** `YYYY-MM-DD` in date mode, `HH:mm` in time mode. */
  value: string;
  onChange(value: string): void;
  /** Draws the app's button, for a platform whose picker is a dialog. */
  renderTrigger(openPicker: () => void): ReactElement;
}

/** What differs between a phone, the browser preview and a test. */
export interface Services {
  clock: Clock;
  databaseFiles: DatabaseFiles;
  pushService: PushService;
  mediaStore: MediaStore;
  network: Network;
  sharing: Sharing;
  deviceLock: DeviceLock;
  /** Initializes Firebase on the first call and returns the same client after. Guests never call it. */
  connectFirebase(): FirebaseClient;
  /** Themes what the system draws for the app: pickers, prompts, menus and the share sheet. */
  setNativeColorScheme(scheme: ColorSchemeName): void;
  DateTimeInput: ComponentType<DateTimeInputProps>;
  SheetTextInput: ComponentType<TextInputProps>;
}
