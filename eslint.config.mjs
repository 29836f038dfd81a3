import { defineConfig, globalIgnores } from 'eslint/config';
import expoConfig from 'eslint-config-expo/flat.js';
import globals from 'globals';

const MOBILE_DIRECTORY = './apps/mobile';

/** A directory may import from its own row and from the rows below it. */
const MOBILE_LAYERS = [
  ['navigation'],
  ['screens'],
  ['components'],
  ['hooks', 'contexts'],
  ['stores'],
  ['services'],
  ['storage'],
  ['domain', 'constants'],
];

const layerZones = MOBILE_LAYERS.flatMap((targets, layerIndex) =>
  MOBILE_LAYERS.slice(0, layerIndex)
    .flat()
    .map((source) => ({
      target: targets.map((target) => `${MOBILE_DIRECTORY}/${target}`),
      from: `${MOBILE_DIRECTORY}/${source}`,
      except: source === 'navigation' && targets.includes('screens') ? ['./routes.ts'] : [],
      message: 'Imports run one way: see docs/architecture.md.',
    })),
);

const TEST_FILES = ['**/*.test.{ts,tsx}', '**/tests/**', 'e2e/**'];
const TOOLING_FILES = ['**/dev/**', '**/benchmark/**', ...TEST_FILES];
const HERMES_MESSAGE = 'Hermes does not implement this.';

export default defineConfig(
  globalIgnores(['**/dist/', '**/generated/', '**/.next*/', '**/.expo/', '**/*-env.d.ts']),
  expoConfig,
  {
    languageOptions: { globals: globals.node },
    settings: {
      'import/resolver': {
        typescript: { project: ['apps/*/tsconfig.json'], noWarnOnMultipleProjects: true },
      },
    },
    rules: {
      // These parse every imported package, and tsc reports the same faults.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  { files: ['apps/mobile/tests/**'], languageOptions: { globals: globals.jest } },
  {
    files: ['{apps,packages}/**/*.{ts,tsx}'],
    ignores: TOOLING_FILES,
    rules: {
      'import/no-restricted-paths': [
        'error',
        {
          basePath: import.meta.dirname,
          zones: [
            ...layerZones,
            { target: './apps', from: ['./apps/mobile/dev', './apps/server/dev'] },
            { target: './packages', from: './apps' },
          ],
        },
      ],
    },
  },
  {
    files: ['apps/mobile/**/*.{ts,tsx}', 'packages/*/src/**/*.ts'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: HERMES_MESSAGE },
        { object: 'Object', property: 'groupBy', message: HERMES_MESSAGE },
        { object: 'Map', property: 'groupBy', message: HERMES_MESSAGE },
        { object: 'Intl', property: 'Segmenter', message: HERMES_MESSAGE },
        { object: 'Intl', property: 'PluralRules', message: HERMES_MESSAGE },
        { object: 'Intl', property: 'RelativeTimeFormat', message: HERMES_MESSAGE },
      ],
    },
  },
  {
    files: ['apps/mobile/{screens,components}/**'],
    ignores: ['apps/mobile/components/ui/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          name: 'react-native',
          importNames: ['Text', 'Button', 'Pressable', 'TouchableOpacity', 'Modal', 'Alert'],
          message: 'Use the primitives in components/ui.',
        },
      ],
    },
  },
  {
    files: ['apps/mobile/domain/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            { regex: '^(react|expo|zustand)', message: 'domain/ has no React and no I/O.' },
          ],
        },
      ],
    },
  },
);
