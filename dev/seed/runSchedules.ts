import {MINUTE_MS} from '@contracts/time';
import {getEmulatorHost} from '@test/emulator/environment';

import {runMaintenance} from '../../functions/src/maintenance';

// The Functions emulator never fires schedules. This process does, until it is stopped.
getEmulatorHost('FIRESTORE_EMULATOR_HOST');
setInterval(() => {
  runMaintenance().catch(console.error);
}, MINUTE_MS);
