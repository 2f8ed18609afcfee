import {runMain} from '../process';
import {runModerationCommand} from './commands';

runMain(async () => {
  // Without it the Admin SDK would pick whichever project the machine defaults to.
  if (!process.env.GCLOUD_PROJECT) {
    throw new Error('GCLOUD_PROJECT must be set to the Firebase project id');
  }
  // The credentials come from `gcloud`, or the emulator needs none, so no metadata server is asked.
  process.env.METADATA_SERVER_DETECTION = 'none';
  console.log(await runModerationCommand(process.argv.slice(2)));
  return 0;
});
