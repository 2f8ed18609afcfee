export interface SizeEntry {
  name: string;
  byteCount: number;
}

/** A production export. Names are paths from the repository root. */
export interface AppExport {
  bundleByteCount: number;
  sources: SizeEntry[];
  assets: SizeEntry[];
}

const MEGABYTE = 1_000_000;
const MAX_BYTECODE_BYTES = 8 * MEGABYTE;
const MAX_TOTAL_BYTES = 20 * MEGABYTE;

// dev/ is also reachable through its workspace link.
const DEVELOPMENT_PATH =
  /^(dev|e2e|media|scripts|test|node_modules\/@horeb)\/|\.test\.tsx?$/;
const MEDIA_CATALOG_PATH = 'media/catalog.json';

export function formatMegabytes(byteCount: number) {
  return `${(byteCount / MEGABYTE).toFixed(2)} MB`;
}

export function getTotalByteCount({bundleByteCount, assets}: AppExport) {
  return assets.reduce((sum, asset) => sum + asset.byteCount, bundleByteCount);
}

/** Returns one message for each development or test file in the export. */
export function findContentErrors({sources, assets}: AppExport) {
  const names = new Set([...sources, ...assets].map(entry => entry.name));
  return [...names]
    .filter(name => DEVELOPMENT_PATH.test(name) && name !== MEDIA_CATALOG_PATH)
    .map(name => `${name} must not be in a production export`);
}

/** Returns one message for each size limit that a bytecode export exceeds. */
export function findSizeErrors(appExport: AppExport) {
  return [
    {
      name: 'bytecode',
      actual: appExport.bundleByteCount,
      limit: MAX_BYTECODE_BYTES,
    },
    {
      name: 'bytecode and assets',
      actual: getTotalByteCount(appExport),
      limit: MAX_TOTAL_BYTES,
    },
  ]
    .filter(({actual, limit}) => actual > limit)
    .map(
      ({name, actual, limit}) =>
        `${name} must be <= ${formatMegabytes(limit)}, measured ${formatMegabytes(actual)}`,
    );
}

/** Sums `sources` by npm package, and the app's own by directory. */
export function groupByPackage(sources: SizeEntry[]): SizeEntry[] {
  const byteCounts = new Map<string, number>();
  for (const {name, byteCount} of sources) {
    const groupName =
      /.*node_modules\/((?:@[^/]+\/)?[^/]+)/.exec(name)?.[1] ??
      name.split('/', 2).join('/');
    byteCounts.set(groupName, (byteCounts.get(groupName) ?? 0) + byteCount);
  }
  return [...byteCounts].map(([name, byteCount]) => ({name, byteCount}));
}
