/** Returns the element of `entries` for the 1-based `dayOfYear`. */
export function getEntryForDay<Entry>(
  entries: readonly Entry[],
  dayOfYear: number,
): Entry {
  const entry = entries[dayOfYear - 1];
  if (entry === undefined) {
    throw new RangeError(
      `dayOfYear must be an integer from 1 to ${entries.length}, received ${dayOfYear}`,
    );
  }
  return entry;
}
