import {prepareDatabase} from '@/lib/database/database';
import type {SqlParams} from '@/lib/database/types';
import type {LocalNotification, Services} from '@/services/types';
import {insertSampleData} from '@test/fixtures/sampleData';

import {devControls, type DevControls} from '../devControls';
import {signInTestLogin} from '../signInTestLogin';
import type {RecordingPushService} from './pushService';

interface TestApi {
  setControls(controls: Partial<DevControls>): void;
  /** Runs one statement on the user's database, whatever `databaseMode` is, and returns its rows. */
  runSql(sql: string, params?: SqlParams): Promise<unknown[]>;
  /** `scale` 1 is the usual data. Screens show it after a reload. */
  loadSampleData(scale?: number): Promise<void>;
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
  {clock, databaseFiles}: Services,
  pushService: RecordingPushService,
) {
  globalThis.horebDev = {
    setControls: controls => devControls.setState(controls),
    runSql: async (sql, params) =>
      (await databaseFiles.openUserDatabase()).getAll(sql, params),
    loadSampleData: async scale => {
      const database = await prepareDatabase(
        await databaseFiles.openUserDatabase(),
      );
      const {clockOffsetMs} = devControls.getState();
      const options = {
        now: clock.getNow() + clockOffsetMs,
        timeZone: clock.getTimeZone(),
        scale,
      };
      await database.write(transaction =>
        insertSampleData(transaction, options),
      );
    },
    signIn: signInTestLogin,
    listNotifications: pushService.listPending,
    tapNotification: pushService.emitTap,
  };
}
