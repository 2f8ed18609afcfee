import type {z} from 'zod';

export interface Setting<Value> {
  /** The AsyncStorage key. */
  key: string;
  schema: z.ZodType<Value>;
  defaultValue: Value;
}

/** A `preference` is part of the user's export. A `device` setting stays on this phone. */
export type SettingScope = 'preference' | 'device';

export function defineSetting<Value>(
  scope: SettingScope,
  name: string,
  schema: z.ZodType<Value>,
  defaultValue: NoInfer<Value>,
): Setting<Value> {
  return {key: `${scope}:${name}`, schema, defaultValue};
}

/** Returns the default when `storedValue` is missing or fails the setting's schema. */
export function parseSetting<Value>(
  setting: Setting<Value>,
  storedValue: unknown,
): Value {
  const result = setting.schema.safeParse(storedValue);
  return result.success ? result.data : setting.defaultValue;
}
