import {
  getFirebaseOptions,
  getMediaBaseUrl,
  getOperator,
  getSupportEmail,
} from '@/lib/environment';

// The app reads a setting on use, so without this check a build would ship with one missing.
// Each getter throws an error that names its variable.
console.table({
  ...getFirebaseOptions(),
  mediaUrl: getMediaBaseUrl(),
  supportEmail: getSupportEmail(),
  ...getOperator(),
});
