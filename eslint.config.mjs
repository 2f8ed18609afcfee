import js from '@eslint/js';
import expoConfig from 'eslint-config-expo/flat.js';
import {defineConfig, globalIgnores} from 'eslint/config';
import globals from 'globals';
import tseslint from 'typescript-eslint';

/** A layer imports only from itself and from the layers below it. */
const LAYERS = [
  ['index.ts', 'app', 'src/registerApp.tsx', 'src/shell'],
  ['src/features'],
  ['src/components'],
  ['src/services', 'src/content'],
  ['src/lib', 'src/styles', 'src/i18n'],
  ['contracts'],
];

/** A feature lists only features above it, which keeps the table acyclic. */
const FEATURE_IMPORTS = {
  account: [],
  bible: [],
  fasting: [],
  learn: [],
  onboarding: ['fasting'],
  'reading-plans': ['bible'],
  worship: ['bible'],
  journal: ['bible', 'fasting'],
  history: ['bible', 'fasting', 'journal'],
  feed: ['account', 'fasting'],
  groups: ['account', 'fasting', 'feed'],
  backup: ['bible', 'fasting', 'journal', 'learn', 'reading-plans'],
};
FEATURE_IMPORTS.settings = Object.keys(FEATURE_IMPORTS);
FEATURE_IMPORTS.home = Object.keys(FEATURE_IMPORTS);

const IMPORT_ZONES = [
  ...LAYERS.slice(1).map((layer, index) => ({
    target: layer,
    from: LAYERS.slice(0, index + 1).flat(),
    message: 'A layer must not import from a layer above it in LAYERS.',
  })),
  ...Object.entries(FEATURE_IMPORTS).map(([feature, allowedFeatures]) => ({
    target: `src/features/${feature}`,
    from: 'src/features',
    except: [feature, ...allowedFeatures],
    message: `FEATURE_IMPORTS allows ${feature} to import only [${allowedFeatures.join(', ')}].`,
  })),
  {
    target: [...LAYERS.flat(), 'functions/src'],
    from: ['dev', 'e2e', 'scripts', 'test'],
    message: 'Production code must not import development or test code.',
  },
  {
    target: LAYERS.flat(),
    from: 'media',
    except: ['catalog.json'],
    message: 'Media files are downloaded through MediaStore, not bundled.',
  },
];

const RESTRICTED_PACKAGES = [
  {
    group: ['@react-navigation/*'],
    message: 'expo-router is the only navigation library.',
  },
  {
    regex: '^(@expo/vector-icons|@expo-google-fonts/[^/]+)$',
    message: 'The package index bundles every font: import one by file path.',
  },
  {
    group: ['i18next'],
    importNames: ['t', 'default'],
    message: 'The default instance is not initialized: use @/i18n/i18n.',
  },
  {
    regex: '^react-native$',
    importNames: ['Animated', 'LayoutAnimation'],
    message: 'These ignore reduced motion: use react-native-reanimated.',
  },
];

const RAW_COMPONENTS = {
  name: 'react-native',
  importNames: ['Alert', 'Text', 'TextInput'],
  allowTypeImports: true,
  message: 'Use the design system in src/components.',
};

const APP_FILES = ['index.ts', '{app,src,contracts}/**/*.{ts,tsx}'];
const TEST_FILES = [
  '**/*.{test,spec,bench}.{ts,tsx}',
  '{test,e2e,rules-tests,scripts/bench}/**',
  'playwright.config.ts',
];

export default defineConfig(
  globalIgnores([
    '**/{.cache,.expo,dist}/',
    '{android,ios,screenshots,test-results}/',
    'dev/public/',
    'functions/lib/',
  ]),
  js.configs.recommended,
  expoConfig,
  {
    linterOptions: {noInlineConfig: true},
    settings: {
      'import/resolver': {typescript: {project: 'tsconfig.json'}},
    },
    rules: {
      'no-restricted-imports': ['error', {patterns: RESTRICTED_PACKAGES}],
      // These parse every imported package to repeat the type checker's work.
      'import/export': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{js,cjs,mjs}'],
    languageOptions: {globals: {...globals.node, ...globals.jest}},
  },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [tseslint.configs.recommended],
    rules: {
      '@typescript-eslint/no-unused-vars': [
        'error',
        {argsIgnorePattern: '^_', ignoreRestSiblings: true},
      ],
      // Metro bundles assets through require(), and fails on obscenity's ES module build.
      '@typescript-eslint/no-require-imports': [
        'error',
        {allow: ['^obscenity$', '\\.(sqlite|json|m4a|png|ttf|wasm)$']},
      ],
    },
  },
  {
    name: 'source',
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    languageOptions: {
      parserOptions: {
        projectService: true,
        tsconfigRootDir: import.meta.dirname,
      },
    },
    rules: {
      '@typescript-eslint/await-thenable': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-misused-promises': [
        'error',
        {checksVoidReturn: {attributes: false, properties: false}},
      ],
      '@typescript-eslint/only-throw-error': 'error',
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        {considerDefaultExhaustiveForUnions: true},
      ],
      'import/no-cycle': ['error', {ignoreExternal: true}],
      'import/no-restricted-paths': [
        'error',
        {basePath: import.meta.dirname, zones: IMPORT_ZONES},
      ],
    },
  },
  {
    name: 'app',
    files: APP_FILES,
    ignores: TEST_FILES,
    rules: {
      'no-console': 'error',
      'no-restricted-properties': [
        'error',
        ...['toSorted', 'groupBy'].map(property => ({
          property,
          message: 'Hermes lacks it.',
        })),
      ],
      'no-restricted-globals': [
        'error',
        {name: '__DEV__', message: 'Pass a stand-in from dev/index.ts.'},
        {name: 'crypto', message: 'Hermes lacks it: use expo-crypto.'},
      ],
    },
  },
  {
    name: 'app outside the design system',
    files: APP_FILES,
    ignores: [...TEST_FILES, 'src/components/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {paths: [RAW_COMPONENTS], patterns: RESTRICTED_PACKAGES},
      ],
    },
  },
  {
    name: 'node',
    files: ['{dev/seed,functions,scripts}/**', ...TEST_FILES],
    // Node reads process.env at run time; only Metro needs static names.
    rules: {
      'expo/no-dynamic-env-var': 'off',
      'expo/no-env-var-destructuring': 'off',
    },
  },
  {
    name: 'tests',
    files: TEST_FILES,
    // A jest.mock() factory cannot use the file's imports.
    rules: {'@typescript-eslint/no-require-imports': 'off'},
  },
);
