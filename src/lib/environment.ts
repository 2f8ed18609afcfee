import {z} from 'zod';

// Expo inlines only the literal form `process.env.EXPO_PUBLIC_NAME`, so each read is spelled out.
// Settings are read on use: a missing one fails the feature that needs it, not the launch.

const textSchema = z.string().trim().min(1);
const httpsUrlSchema = z.url({protocol: /^https$/});

function parseVariable(
  name: string,
  value: string | undefined,
  schema: z.ZodType<string> = textSchema,
  expected = 'set',
): string {
  const result = schema.safeParse(value);
  if (!result.success) {
    throw new Error(
      `${name} must be ${expected}, received ${JSON.stringify(value)} (see .env.example)`,
    );
  }
  return result.data;
}

export function getFirebaseOptions() {
  return {
    apiKey: parseVariable(
      'EXPO_PUBLIC_FIREBASE_API_KEY',
      process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
    ),
    projectId: parseVariable(
      'EXPO_PUBLIC_FIREBASE_PROJECT_ID',
      process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
    ),
    appId: parseVariable(
      'EXPO_PUBLIC_FIREBASE_APP_ID',
      process.env.EXPO_PUBLIC_FIREBASE_APP_ID,
    ),
  };
}

/** Returns the URL without a trailing slash. */
export function getMediaBaseUrl(): string {
  return parseVariable(
    'EXPO_PUBLIC_MEDIA_URL',
    process.env.EXPO_PUBLIC_MEDIA_URL,
    httpsUrlSchema,
    'an https URL',
  ).replace(/\/+$/, '');
}

export function getSupportEmail(): string {
  return parseVariable(
    'EXPO_PUBLIC_SUPPORT_EMAIL',
    process.env.EXPO_PUBLIC_SUPPORT_EMAIL,
    z.email(),
    'an e-mail address',
  );
}

/** Returns who is legally responsible for users' data, as the privacy policy states it. */
export function getOperator() {
  return {
    name: parseVariable(
      'EXPO_PUBLIC_OPERATOR_NAME',
      process.env.EXPO_PUBLIC_OPERATOR_NAME,
    ),
    address: parseVariable(
      'EXPO_PUBLIC_OPERATOR_ADDRESS',
      process.env.EXPO_PUBLIC_OPERATOR_ADDRESS,
    ),
  };
}
