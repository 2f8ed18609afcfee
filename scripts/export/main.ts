import {runCommand, runMain} from '../process';
import {
  type AppExport,
  findContentErrors,
  findSizeErrors,
  formatMegabytes,
  getTotalByteCount,
  groupByPackage,
  type SizeEntry,
} from './analysis';
import {readExport} from './readExport';

const LARGEST_ENTRY_COUNT = 10;

async function exportApp(
  platform: 'android' | 'ios',
  format: 'bytecode' | 'js',
) {
  const outputDirectory = `dist/${platform}-${format}`;
  const exitCode = await runCommand([
    'expo',
    'export',
    `--platform=${platform}`,
    `--output-dir=${outputDirectory}`,
    '--source-maps',
    '--dump-assetmap',
    ...(format === 'js' ? ['--no-bytecode'] : []),
  ]);
  if (exitCode !== 0) {
    throw new Error(`expo export for ${platform} exited with code ${exitCode}`);
  }
  return readExport(outputDirectory, platform);
}

function printLargest(title: string, entries: SizeEntry[]) {
  console.log(`\n${title}`);
  const sortedEntries = entries.toSorted((a, b) => b.byteCount - a.byteCount);
  for (const {name, byteCount} of sortedEntries.slice(0, LARGEST_ENTRY_COUNT)) {
    console.log(`${formatMegabytes(byteCount).padStart(10)}  ${name}`);
  }
}

function printSizes(title: string, appExport: AppExport) {
  const bundleSize = formatMegabytes(appExport.bundleByteCount);
  const totalSize = formatMegabytes(getTotalByteCount(appExport));
  console.log(`${title}: ${bundleSize}, with assets ${totalSize}`);
}

runMain(async () => {
  const androidBytecode = await exportApp('android', 'bytecode');
  // A bytecode source map omits JSON modules, so contents are read from JavaScript exports.
  const android = await exportApp('android', 'js');
  const ios = await exportApp('ios', 'js');

  printLargest(
    'Largest Android packages, by source size',
    groupByPackage(android.sources),
  );
  printLargest('Largest Android assets', android.assets);
  console.log();
  printSizes('Android bytecode', androidBytecode);
  printSizes('iOS JavaScript', ios);

  const errors = [
    ...findSizeErrors(androidBytecode).map(error => `Android: ${error}`),
    ...findContentErrors(android).map(error => `Android: ${error}`),
    ...findContentErrors(ios).map(error => `iOS: ${error}`),
  ];
  if (errors.length > 0) throw new Error(errors.join('\n'));
  return 0;
});
