// Without this, the Admin SDK looks for credentials on a cloud metadata server. Everything
// that uses the Admin SDK with the emulators imports this module.
process.env.METADATA_SERVER_DETECTION = 'none';

export const PROJECT_ID = 'demo-horeb';

/** Returns `host:port`. It throws outside the emulators, so that nothing reaches a real project. */
export function getEmulatorHost(
  variableName:
    | 'FIREBASE_AUTH_EMULATOR_HOST'
    | 'FIRESTORE_EMULATOR_HOST'
    | 'FUNCTIONS_EMULATOR_HOST',
): string {
  const {[variableName]: host} = process.env;
  if (!host)
    throw new Error(
      `${variableName} must be set: run this inside the emulators`,
    );
  return host;
}
