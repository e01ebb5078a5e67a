import expo from 'eslint-config-expo/flat.js';
import checkFile from 'eslint-plugin-check-file';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescript from 'typescript-eslint';

const importPlugin = expo.find(({ plugins }) => plugins?.import).plugins.import;

const TESTS = ['**/*.test.{ts,tsx}', '**/test/**', 'api/faults/**', 'e2e/**'];

/** Highest first. A folder may import from its own row and the rows below. */
const APP_LAYERS = [['app'], ['components'], ['hooks'], ['stores'], ['lib'], ['constants']];
const COMPONENT_LAYERS = [
  ['shell'],
  ['accounts', 'editor', 'feeds', 'range', 'recap', 'search', 'settings'],
  ['spectrum'],
  ['reactions'],
  ['topics'],
  ['filter', 'positions'],
  ['ui'],
];
const SERVER_LAYERS = [
  ['routes', 'jobs'],
  ['http', 'status'],
  ['auth'],
  ['mail', 'ingest', 'pages', 'pictures'],
  ['storage'],
  ['lib'],
];
const CONTRACT_LAYERS = [['calls', 'rules'], ['schemas'], ['text']];

const layerZones = (root, layers) =>
  layers.slice(1).map((folders, index) => ({
    target: folders.map((folder) => `${root}/${folder}`),
    from: layers.slice(0, index + 1).flatMap((above) => above.map((folder) => `${root}/${folder}`)),
    message: 'Imports run one way.',
  }));

const ZONES = [
  ...layerZones('mobile', APP_LAYERS),
  ...layerZones('mobile/components', COMPONENT_LAYERS),
  ...layerZones('api/src', SERVER_LAYERS),
  ...layerZones('contract/src', CONTRACT_LAYERS),
  { target: 'mobile', from: 'api', message: 'The app and the server meet only in the contract.' },
  { target: 'api', from: 'mobile', message: 'The app and the server meet only in the contract.' },
];

export default defineConfig(
  globalIgnores([
    '**/dist',
    '**/.expo',
    '**/.cache',
    '**/expo-env.d.ts',
    'mobile/{ios,android}',
    'data*',
    'test-results',
  ]),
  { files: ['mobile/**'], extends: [expo] },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescript.configs.strict],
    plugins: { 'check-file': checkFile },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/consistent-type-imports': [
        'error',
        { fixStyle: 'inline-type-imports', disallowTypeAnnotations: false },
      ],
      'check-file/filename-naming-convention': [
        'error',
        { '**/!([_+[]*)': 'KEBAB_CASE' },
        { ignoreMiddleExtensions: true },
      ],
      'max-lines': ['error', 300],
      'max-lines-per-function': ['error', { max: 110, skipBlankLines: true }],
      'max-params': ['error', 4],
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
      eqeqeq: ['error', 'smart'],
    },
  },
  {
    // tsc resolves every import, and these rules would parse all of node_modules to do it again.
    files: ['mobile/**'],
    rules: Object.fromEntries(
      [
        'no-unresolved',
        'namespace',
        'named',
        'default',
        'export',
        'no-named-as-default',
        'no-named-as-default-member',
      ].map((rule) => [`import/${rule}`, 'off']),
    ),
  },
  {
    files: ['{mobile,api,contract}/**/*.{ts,tsx}'],
    ignores: TESTS,
    plugins: { import: importPlugin },
    settings: { 'import/resolver': { typescript: { project: 'mobile/tsconfig.json' } } },
    rules: { 'import/no-restricted-paths': ['error', { zones: ZONES }] },
  },
  {
    files: ['mobile/**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: {
      '@typescript-eslint/no-restricted-imports': [
        'error',
        ...['calls', 'schemas'].map((entry) => ({
          name: `@opinion-spectrum/contract/${entry}`,
          allowTypeImports: true,
          message: 'This would put zod on the first screen. Use loadSchemas().',
        })),
      ],
    },
  },
  {
    files: ['mobile/components/**/*.tsx'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: "JSXOpeningElement[name.name!='Text'] > JSXAttribute[name.name='aria-live']",
          message: 'iOS has no live regions. Use LiveRegion, or put aria-live on a Text.',
        },
      ],
    },
  },
  {
    files: TESTS,
    rules: {
      '@typescript-eslint/explicit-function-return-type': 'off',
      '@typescript-eslint/no-explicit-any': 'off',
      '@typescript-eslint/no-non-null-assertion': 'off',
      '@typescript-eslint/no-require-imports': 'off',
      'max-lines': 'off',
      'max-lines-per-function': 'off',
    },
  },
);
