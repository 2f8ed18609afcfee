import {findContentErrors, findSizeErrors, groupByPackage} from './analysis';

const createEntry = (name, byteCount = 1) => ({name, byteCount});
const createExport = overrides => ({
  bundleByteCount: 1,
  sources: [],
  assets: [],
  ...overrides,
});

describe('findContentErrors', () => {
  it.each([
    'dev/index.ts',
    'test/renderApp.tsx',
    'dev/seed/logins.json',
    'app/index.test.tsx',
  ])('names the source %s', name => {
    expect(
      findContentErrors(createExport({sources: [createEntry(name)]})),
    ).toEqual([`${name} must not be in a production export`]);
  });

  it('names an asset from media/', () => {
    expect(
      findContentErrors(
        createExport({assets: [createEntry('media/hymn.m4a')]}),
      ),
    ).toEqual(['media/hymn.m4a must not be in a production export']);
  });

  it('accepts the media catalog', () => {
    const sources = [createEntry('media/catalog.json')];

    expect(findContentErrors(createExport({sources}))).toEqual([]);
  });

  it('accepts a nested directory named dev or media', () => {
    const sources = [
      createEntry('node_modules/expo/dev/index.js'),
      createEntry('src/services/media/store.ts'),
    ];

    expect(findContentErrors(createExport({sources}))).toEqual([]);
  });
});

describe('findSizeErrors', () => {
  it('accepts an export exactly at both limits', () => {
    const appExport = createExport({
      bundleByteCount: 8_000_000,
      assets: [createEntry('bible.db', 12_000_000)],
    });

    expect(findSizeErrors(appExport)).toEqual([]);
  });

  it('rejects bytecode over 8 MB', () => {
    expect(findSizeErrors(createExport({bundleByteCount: 8_100_000}))).toEqual([
      'bytecode must be <= 8.00 MB, measured 8.10 MB',
    ]);
  });

  it('rejects bytecode and assets over 20 MB', () => {
    const appExport = createExport({
      bundleByteCount: 7_000_000,
      assets: [createEntry('bible.db', 14_000_000)],
    });

    expect(findSizeErrors(appExport)).toEqual([
      'bytecode and assets must be <= 20.00 MB, measured 21.00 MB',
    ]);
  });
});

describe('groupByPackage', () => {
  it('sums files under their innermost package', () => {
    const sources = [
      createEntry('node_modules/@firebase/auth/index.js', 2),
      createEntry('node_modules/firebase/node_modules/@firebase/auth/rn.js', 3),
    ];

    expect(groupByPackage(sources)).toEqual([createEntry('@firebase/auth', 5)]);
  });

  it("sums the app's files under their directory", () => {
    const sources = [
      createEntry('src/lib/dates.ts', 2),
      createEntry('src/lib/database/open.ts', 3),
    ];

    expect(groupByPackage(sources)).toEqual([createEntry('src/lib', 5)]);
  });
});
