import { readdirSync } from 'node:fs';
import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import tseslint from 'typescript-eslint';

const tests = ['test/**', '**/*.test.{ts,tsx}', '**/*.fixtures.ts'];

const workspaces = (...names) => ({
  regex: `^(@prumo/|(\\.\\./)+)(${names.join('|')})(/|$)`,
  message: 'Workspaces import one way: test, benchmarks → dev → frontend, backend → core.',
});

const layers = (...names) => ({
  regex: `^(\\.\\./)+(${names.join('|')})/`,
  message: 'A layer may import only the layers below it. See docs/architecture.md.',
});

const forbidImports = (files, ...patterns) => ({
  files: [files],
  ignores: tests,
  rules: { 'no-restricted-imports': ['error', { patterns }] },
});

const unshipped = ['dev', 'test', 'benchmarks'];
const outsideBackend = workspaces('frontend', ...unshipped);
const aboveServices = [outsideBackend, layers('controllers', 'http', 'jobs')];
const outsideFrontend = workspaces('backend', ...unshipped);

/**
 * The folders of backend/services that others build on. Each imports only those before it, so none
 * can form a cycle. A folder that is not listed may import all of these, and none may import it.
 */
const subjectOrder = [
  'change-log',
  'files',
  'hours',
  'ledger',
  'auth',
  'timelines',
  'agreements',
  'sites',
  'schedules',
  'company',
  'employees',
  'vacations',
  'rosters',
  'punches',
  'receipts',
  'requests',
  'treatment',
  'reports',
  'payroll',
  'closing',
  'oversight',
];

const subjects = readdirSync(`${import.meta.dirname}/backend/services`).filter(
  (name) => !name.includes('.') && name !== 'external',
);

function subjectsAbove(subject) {
  const place = subjectOrder.indexOf(subject);
  const below = place < 0 ? subjectOrder : subjectOrder.slice(0, place);
  const above = subjects.filter((name) => name !== subject && !below.includes(name));
  return {
    ...layers(...above),
    message: 'Publish an event, or reorder `subjectOrder` in eslint.config.js if no cycle results.',
  };
}

const anySubject = {
  regex: `(^\\./|/services/)(${subjects.join('|')})/`,
  message: 'What all subjects share imports none of them.',
};

/** Other subjects change hours through `changeHours`, and read days through `ensureSettled`. */
const privateToHours = [
  {
    regex: '/models/hours$',
    importNames: ['settledDays', 'periodSums', 'bankCheckpoints', 'settlementCursors'],
  },
  { regex: '/(models/stale-marks|hours/bank/history)$' },
  {
    regex: '/hours/settlement/',
    allowImportNames: ['ensureSettled', 'completeDays', 'markDaysOfPunches'],
  },
].map((pattern) => ({ ...pattern, message: 'This is private to services/hours.' }));

const directClock = [
  'CallExpression[callee.object.name="Date"][callee.property.name="now"]',
  'NewExpression[callee.name="Date"][arguments.length=0]',
].map((selector) => ({ selector, message: 'Use the clock that is handed in.' }));

export default defineConfig(
  globalIgnores(['**/dist/', '**/.expo/', 'frontend/{android,ios}/', 'data/']),
  js.configs.recommended,
  tseslint.configs.recommended,
  {
    rules: {
      eqeqeq: ['error', 'smart'],
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  {
    files: ['{core,backend,frontend,benchmarks}/**/*.{ts,tsx}', 'dev/*/**/*.{ts,tsx}'],
    ignores: tests,
    extends: [tseslint.configs.recommendedTypeCheckedOnly],
    languageOptions: { parserOptions: { projectService: true } },
    rules: { '@typescript-eslint/no-non-null-assertion': 'error' },
  },
  {
    files: ['**/*.cjs'],
    languageOptions: { sourceType: 'commonjs', globals: { __dirname: 'readonly' } },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },

  forbidImports('core/**', workspaces('frontend', 'backend', ...unshipped), {
    regex: '^(node:|react|expo)',
    message: 'core runs on the server and on phones, so it imports no platform.',
  }),
  forbidImports('backend/**', outsideBackend),
  forbidImports('backend/controllers/**', outsideBackend, layers('data', 'models')),
  forbidImports('backend/{services,plumbing}/**', ...aboveServices, ...privateToHours, anySubject),
  ...subjects.map((subject) =>
    forbidImports(
      `backend/services/${subject}/**`,
      ...aboveServices,
      subjectsAbove(subject),
      ...(subject === 'hours' ? [] : privateToHours),
    ),
  ),
  forbidImports(
    'backend/data/**',
    outsideBackend,
    layers('controllers', 'http', 'services'),
    ...privateToHours,
  ),
  forbidImports('backend/models/**', outsideBackend, layers('controllers', 'services', 'data')),
  forbidImports('frontend/**', outsideFrontend),
  forbidImports('frontend/components/**', outsideFrontend, layers('app'), {
    regex: 'services/api/client$',
    message: 'Screens reach the API through hooks.',
  }),
  forbidImports('frontend/hooks/**', outsideFrontend, layers('app', 'components')),
  forbidImports(
    'frontend/{services,stores}/**',
    outsideFrontend,
    layers('app', 'components', 'hooks'),
  ),
  forbidImports('dev/**', workspaces('test', 'benchmarks')),

  {
    files: ['core/**', 'backend/**'],
    ignores: [...tests, 'backend/services/external/**'],
    rules: { 'no-restricted-syntax': ['error', ...directClock] },
  },
  {
    files: ['frontend/**/*.{ts,tsx}', 'dev/app/**/*.{ts,tsx}'],
    plugins: { 'react-hooks': reactHooks },
    rules: { 'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error' },
  },
  {
    files: ['frontend/{app,components}/**/*.tsx'],
    rules: {
      'no-restricted-syntax': [
        'error',
        { selector: 'JSXText[value=/[A-Za-z]{2}/]', message: 'Text belongs in locales/.' },
        {
          selector: 'Literal[value=/^(#[0-9a-fA-F]{3,8}$|rgba?\\()/]',
          message: 'Colours belong in constants/.',
        },
      ],
    },
  },
);
