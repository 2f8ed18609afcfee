import type {SqlParams} from '@/lib/database/types';
import type {LocalNotification, Services} from '@/services/types';

import {devControls, type DevControls} from '../devControls';
import {signInTestLogin} from '../signInTestLogin';
import type {RecordingPushService} from './pushService';

interface TestApi {
  setControls(controls: Partial<DevControls>): void;
  /** Runs one statement on the user's database, whatever `databaseMode` is, and returns its rows. */
  runSql(sql: string, params?: SqlParams): Promise<unknown[]>;
  /** Works once the app has rendered. A test login needs no `password`. */
  signIn(email: string, password?: string): Promise<void>;
  listNotifications(): LocalNotification[];
  tapNotification(href: string): void;
}

declare global {
  /** What a browser test can call through `page.evaluate`. */
  var horebDev: TestApi;
}

export function exposeTestApi(
  {databaseFiles}: Services,
  pushService: RecordingPushService,
) {
  globalThis.horebDev = {
    setControls: controls => devControls.setState(controls),
    runSql: async (sql, params) =>
      (await databaseFiles.openUserDatabase()).getAll(sql, params),
    signIn: signInTestLogin,
    listNotifications: pushService.listPending,
    tapNotification: pushService.emitTap,
  };
}
