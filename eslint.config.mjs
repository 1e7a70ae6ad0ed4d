import expoConfig from 'eslint-config-expo/flat.js';
import prettierConfig from 'eslint-config-prettier';
import i18next from 'eslint-plugin-i18next';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

const TEST_FILES = ['**/*.{test,spec}.{ts,tsx}'];

/** For each directory, the directories that it must not import. Imports point down this list. */
const UI_LAYERS = ['screens', 'components', 'hooks', 'contexts', 'theme'];
const FORBIDDEN_IMPORTS = {
  screens: ['device', 'database'],
  components: ['screens', 'device', 'database'],
  hooks: ['screens', 'device', 'database'],
  contexts: ['screens', 'components', 'device', 'database'],
  device: ['screens', 'components', 'hooks', 'contexts', 'database'],
  services: [...UI_LAYERS, 'device'],
  database: [...UI_LAYERS, 'device', 'services'],
  telemetry: [...UI_LAYERS, 'device', 'services', 'database'],
  evidence: [...UI_LAYERS, 'device', 'services', 'database', 'telemetry'],
};

const importZones = [
  { target: ['./src', './app', './modules', './verifier', './index.tsx'], from: './dev' },
  { target: './verifier', from: [...UI_LAYERS, 'device', 'database'].map(toSourcePath) },
  ...Object.entries(FORBIDDEN_IMPORTS).map(([directory, forbiddenDirectories]) => ({
    target: toSourcePath(directory),
    from: forbiddenDirectories.map(toSourcePath),
  })),
];

const hardwareModules = {
  regex: [
    '^expo-(background-task|camera|crypto|file-system|haptics|keep-awake|localization|location)',
    '^expo-(notifications|secure-store|sensors|sharing|sqlite|task-manager|video)',
    '^@react-native-(async-storage|google-signin)/',
    '^@react-native-community/netinfo',
    '^@rnmapbox/',
    '^react-native-(blob-util|zip-archive)',
    'modules/segment-recorder',
  ].join('|'),
  message: 'Only src/device imports hardware modules; depend on a Platform interface instead.',
};

const reactModules = {
  regex: '^(react|react-native|expo)($|[-/])',
  message: 'Services, database, evidence and telemetry are plain TypeScript.',
};

function toSourcePath(directory) {
  return `./src/${directory}`;
}

export default defineConfig(
  globalIgnores([
    '**/dist/',
    '**/.expo/',
    '**/*.gen.ts',
    '{.data,android,ios,screenshots,test-results,playwright-report}/',
  ]),
  expoConfig,
  { files: ['**/*.{js,mjs,cjs}'], languageOptions: { globals: globals.node } },
  {
    files: ['**/*.{ts,tsx,mts}'],
    ignores: TEST_FILES,
    languageOptions: { parser: typescript.parser, parserOptions: { projectService: true } },
    plugins: { typed: typescript.plugin },
    rules: {
      'typed/await-thenable': 'error',
      'typed/no-explicit-any': 'error',
      'typed/no-floating-promises': 'error',
      'typed/switch-exhaustiveness-check': ['error', { considerDefaultExhaustiveForUnions: true }],
      'import/no-restricted-paths': ['error', { zones: importZones }],
    },
  },
  {
    files: ['{app,src}/**/*.{ts,tsx}'],
    ignores: [...TEST_FILES, 'src/device/**'],
    rules: { 'no-restricted-imports': ['error', { patterns: [hardwareModules] }] },
  },
  {
    files: ['src/{services,database,evidence,telemetry}/**/*.ts'],
    rules: { 'no-restricted-imports': ['error', { patterns: [hardwareModules, reactModules] }] },
  },
  {
    files: ['{app,src}/**/*.tsx', 'verifier/src/**/*.tsx'],
    ignores: TEST_FILES,
    plugins: { i18next },
    rules: {
      'i18next/no-literal-string': [
        'error',
        {
          mode: 'jsx-only',
          'jsx-attributes': {
            include: [
              '(aria-label|accessibilityLabel|accessibilityHint|alt|placeholder)',
              '(label|title|subtitle|description|message|body)',
            ],
          },
          callees: { include: ['String'] },
          'object-properties': { include: ['(label|title|subtitle|description|message|body)'] },
          words: { exclude: ['[^A-Za-z]*', 'Roadseal'] },
        },
      ],
    },
  },
  {
    // tsc checks these, and the import plugin re-parses every dependency to do the same.
    rules: {
      'import/default': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  prettierConfig,
);
