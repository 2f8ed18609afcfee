import type {z} from 'zod';

/** Returns the items that pass `schema`, so that one bad item never breaks a list. */
export function parseItems<Item>(
  items: unknown[],
  schema: z.ZodType<Item>,
): Item[] {
  return items.flatMap(item => {
    const result = schema.safeParse(item);
    return result.success ? [result.data] : [];
  });
}

/** Like `parseItems`, for a stored JSON array. Damaged JSON has no items. */
export function parseJsonItems<Item>(
  json: string,
  schema: z.ZodType<Item>,
): Item[] {
  try {
    return parseItems(JSON.parse(json), schema);
  } catch {
    return [];
  }
}
