import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';

const fence = (files, ignores, ...patterns) => ({
  files,
  ignores,
  rules: { 'no-restricted-imports': ['error', { patterns }] },
});

/** Each row of folders may import from the rows after it, and never from those before. */
const layers = (root, ...rows) =>
  rows.slice(1).map((row, above) => ({
    target: row.map((folder) => `${root}/${folder}`),
    from: rows
      .slice(0, above + 1)
      .flat()
      .map((folder) => `${root}/${folder}`),
    message: 'Imports run one way; see docs/development/architecture.md.',
  }));

const directions = [
  ...layers(
    'src',
    ['app'],
    ['components'],
    ['hooks'],
    ['atoms'],
    ['helpers'],
    ['device', 'services'],
    ['engine'],
  ),
  ...layers(
    'src/engine',
    ['jobs'],
    ['processing', 'intake', 'previews'],
    ['render'],
    ['recipe', 'graphics'],
    ['compress', 'cover'],
    ['raster', 'zip', 'pdf'],
    ['metadata', 'vision', 'scan', 'crop', 'model', 'ports'],
    ['names'],
  ),
  {
    target: ['app', 'components', 'hooks', 'atoms', 'helpers'].map(
      (folder) => `src/${folder}`,
    ),
    from: ['processing', 'model/storedJob.ts', 'model/recordStore.ts'].map(
      (part) => `src/engine/${part}`,
    ),
    message: 'Work on a job goes through the job manager.',
  },
];

const browserOnly = {
  group: [
    '@techstark/*',
    'tesseract.js',
    'comlink',
    'pica/*',
    '*.web',
    '*.worker',
  ],
  message: 'Browser-only code belongs in a .web.ts adapter or in device/web.',
};

export default defineConfig([
  globalIgnores(['dist', 'build', 'public', 'android', 'ios', '.expo']),
  expo,
  {
    linterOptions: { reportUnusedDisableDirectives: 'error' },
    rules: { eqeqeq: 'error', 'prefer-const': 'error' },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      'import/no-restricted-paths': ['error', { zones: directions }],
      'no-console': 'error',
      'no-restricted-syntax': [
        'error',
        {
          selector: 'TSAsExpression > TSAsExpression',
          message: 'No double casts: fix the type.',
        },
      ],
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-misused-promises': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/no-unnecessary-condition': 'error',
      '@typescript-eslint/switch-exhaustiveness-check': 'error',
    },
  },
  fence(['src/**'], ['src/engine/**', 'src/device/**'], browserOnly, {
    regex:
      '/device/(?!camera$|contracts)|^expo-(camera|file-system|image-manipulator|image-picker|media-library|print|sharing)|^react-native-(fast-opencv|share)|^@react-native-(ml-kit|async-storage)',
    message: "Reach the device through '@/device'.",
  }),
  fence(
    ['src/device/**'],
    ['**/*.web.{ts,tsx}', 'src/device/web/**'],
    browserOnly,
  ),
  fence(['src/engine/**'], [], browserOnly, {
    regex: '^(@/|node:|react|expo|@expo|@react|jotai)',
    message: 'The engine is pure: add a port to reach the device.',
  }),
  {
    files: ['src/engine/**'],
    rules: {
      'no-restricted-globals': ['error', 'window', 'document', 'self', 'fetch'],
    },
  },
]);
