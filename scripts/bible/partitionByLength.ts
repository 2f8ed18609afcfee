interface Partition {
  cost: number;
  groupSizes: number[];
}

/**
 * Splits `lengths`, in order, into `groupCount` non-empty groups whose totals
 * have the least variance. Returns the number of elements in each group.
 */
export function partitionByLength(
  lengths: number[],
  groupCount: number,
): number[] {
  // partitions[n] is the best partition of the first n elements into the groups made so far.
  let partitions: (Partition | undefined)[] = [{cost: 0, groupSizes: []}];

  for (let groupIndex = 0; groupIndex < groupCount; groupIndex += 1) {
    const previousPartitions = partitions;
    partitions = Array.from({length: lengths.length + 1}, (_, end) => {
      let best: {cost: number; start: number; prefix: Partition} | undefined;
      let total = 0;
      for (let start = end - 1; start >= 0; start -= 1) {
        total += lengths[start] ?? 0;
        const prefix = previousPartitions[start];
        if (!prefix) continue;
        const cost = prefix.cost + total ** 2;
        if (!best || cost < best.cost) best = {cost, start, prefix};
      }
      return (
        best && {
          cost: best.cost,
          groupSizes: [...best.prefix.groupSizes, end - best.start],
        }
      );
    });
  }

  const partition = partitions[lengths.length];
  if (!partition) {
    throw new Error(
      `groupCount must be from 1 to ${lengths.length}, received ${groupCount}`,
    );
  }
  return partition.groupSizes;
}
