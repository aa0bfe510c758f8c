import js from '@eslint/js';
import expoConfig from 'eslint-config-expo/flat.js';
import i18next from 'eslint-plugin-i18next';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescript from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}', '**/test/**', 'e2e/**'];
const PHONE_FILES = ['apps/mobile/**/*.{ts,tsx}', 'packages/shared/**/*.ts'];
const APP = './apps/mobile/src';

/** Lowest first. The imports of a feature are limited to the rows above its own. */
const FEATURE_LEVELS = [
  ['profile', 'credits', 'safety', 'reminders', 'app-lock'],
  ['entries'],
  ['recording', 'coaching'],
  ['history', 'backup'],
  ['diary', 'ask', 'reviews', 'onboarding', 'settings'],
];

/** The directories of the app that each directory may import. */
const LAYER_IMPORTS = {
  theme: [],
  services: [],
  i18n: ['services'],
  device: ['services', 'i18n'],
  storage: ['services'],
  api: ['services', 'storage'],
  components: ['theme', 'i18n', 'services'],
  runtime: ['api', 'storage', 'services', 'i18n', 'components'],
  features: ['runtime', 'api', 'storage', 'services', 'i18n', 'components', 'theme'],
  shell: ['features', 'runtime', 'api', 'storage', 'services', 'i18n', 'components', 'theme'],
};

const importZones = [
  ...Object.entries(LAYER_IMPORTS).map(([layer, allowedLayers]) => ({
    target: `${APP}/${layer}`,
    from: APP,
    except: [layer, ...allowedLayers],
  })),
  ...FEATURE_LEVELS.flatMap((features, level) =>
    features.map((feature) => ({
      target: `${APP}/features/${feature}`,
      from: `${APP}/features`,
      except: [feature, ...FEATURE_LEVELS.slice(0, level).flat()],
    })),
  ),
  { target: './apps/mobile/app', from: APP, except: ['features', 'shell', 'components'] },
  { target: ['./apps', './packages'], from: ['./dev', './e2e', './bench'] },
  { target: APP, from: './apps/mobile/test' },
  { target: './packages', from: './apps' },
  { target: './apps/mobile', from: './apps/relay' },
  { target: './apps/relay', from: './apps/mobile' },
];

const HERMES_MESSAGE = 'Hermes does not implement this API.';
const HERMES_MISSING_PROPERTIES = [
  { property: 'toSorted' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Array', property: 'fromAsync' },
  { object: 'RegExp', property: 'escape' },
  ...['Segmenter', 'RelativeTimeFormat', 'ListFormat', 'Locale', 'DisplayNames'].map(
    (property) => ({ object: 'Intl', property }),
  ),
];
const ITERATOR_HELPER_SELECTOR =
  'MemberExpression[property.name=/^(map|filter|take|drop|flatMap|reduce|toArray|forEach|some|every|find)$/]' +
  '[object.callee.property.name=/^(keys|values|entries|matchAll)$/]' +
  ':not([object.callee.object.name="Object"])';

const TEXT_PROP_PATTERNS = [
  '.*([lL]abel|[tT]itle|[mM]essage)',
  '(description|detail|overline|placeholder|accessibilityHint)',
];

export default defineConfig(
  globalIgnores(['**/dist/', '**/.expo/', '**/test-results/', '{apps,dev}/mobile/{ios,android}/']),
  js.configs.recommended,
  expoConfig,
  {
    settings: {
      'import/resolver': { typescript: { project: 'apps/mobile/tsconfig.json' } },
      'import/ignore': ['node_modules'],
    },
    rules: {
      'import/no-named-as-default-member': 'off',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          pathGroups: [{ pattern: '@sotto/**', group: 'external' }],
          pathGroupsExcludedImportTypes: [],
        },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx,mts}'],
    extends: [typescript.configs.strict],
    rules: { '@typescript-eslint/consistent-type-imports': 'error' },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      'import/no-restricted-paths': [
        'error',
        { basePath: import.meta.dirname, zones: importZones },
      ],
    },
  },
  {
    files: PHONE_FILES,
    ignores: TEST_FILES,
    rules: {
      'no-console': 'error',
      'import/no-nodejs-modules': 'error',
      'no-restricted-properties': [
        'error',
        ...HERMES_MISSING_PROPERTIES.map((entry) => ({ ...entry, message: HERMES_MESSAGE })),
        { object: 'Alert', property: 'alert', message: 'Confirm with ConfirmationSheet.' },
      ],
      'no-restricted-globals': [
        'error',
        ...['Temporal', 'crypto', 'Iterator'].map((name) => ({ name, message: HERMES_MESSAGE })),
        { name: '__DEV__', message: 'Development code belongs in dev/.' },
      ],
      'no-restricted-syntax': [
        'error',
        { selector: 'Literal[regex.flags=/v/]', message: HERMES_MESSAGE },
        { selector: ITERATOR_HELPER_SELECTOR, message: HERMES_MESSAGE },
        {
          selector: 'BinaryExpression[left.property.name="OS"][right.value="web"]',
          message: 'Browser code belongs in dev/mobile.',
        },
      ],
      '@typescript-eslint/no-restricted-imports': [
        'error',
        ...['lucide-react-native', 'date-fns', 'date-fns/locale', 'date-fns-tz'].map((name) => ({
          name,
          allowTypeImports: true,
          message: 'Import per file: the barrel puts the whole package in the bundle.',
        })),
      ],
    },
  },
  {
    files: ['packages/shared/**/*.ts'],
    rules: {
      'no-restricted-imports': ['error', { patterns: ['react', 'react-native*', 'expo*'] }],
    },
  },
  {
    files: ['apps/mobile/src/**/*.{ts,tsx}'],
    // The shell owns the splash screen, the fonts and the status bar.
    ignores: [...TEST_FILES, 'apps/mobile/src/{device,shell}/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex: '^(expo(?!-router)|@react-native-)',
              message: 'Native modules belong in src/device, behind an interface in src/services.',
            },
          ],
        },
      ],
    },
  },
  {
    files: ['apps/mobile/**/*.tsx'],
    ignores: TEST_FILES,
    plugins: { i18next },
    rules: {
      'i18next/no-literal-string': [
        'error',
        {
          mode: 'jsx-only',
          'should-validate-template': true,
          // The arguments of these are keys and format names.
          callees: { exclude: ['t', 'format\\w+'] },
          'jsx-attributes': { include: TEXT_PROP_PATTERNS },
        },
      ],
    },
  },
);
