import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import tseslint from 'typescript-eslint';

const TESTS = ['**/test/**', 'e2e/**'];

/** Imports run one way, so each layer names the layers above it. */
const forbidImports = (files, above) => ({
  files,
  rules: { 'no-restricted-imports': ['error', { patterns: above }] },
});

/** The parts of `mobile/lib`, lowest first. Each may import only those before it. */
const APP_LAYERS = [
  ...['theme', 'i18n', 'crash', 'platform', 'storage', 'api', 'reader', 'camera', 'session'],
  ...['display', 'reads', 'writes', 'print', 'counter', 'upkeep'],
];

function appLayer(layer, at) {
  const above = APP_LAYERS.slice(at + 1).join('|') || 'none';
  const regex = `^@/(?!locales)|^(\\.\\.?/)+(${above})(/|$)`;
  const message = `lib/${layer} imports only the parts below it, and by relative path.`;
  return forbidImports([`mobile/lib/${layer}/**`, `mobile/lib/${layer}.ts`], [{ regex, message }]);
}

/** The folders of api/src/services, each of which imports only those before it. */
const SERVICES = ['program', 'auth', 'ledger', 'shifts', 'cards'];
const ABOVE_SERVICES = ['**/routes/*', '**/http/*', '**/commands/*', '**/operator/**'];

export default defineConfig(
  globalIgnores([
    '**/dist/',
    '**/.expo/',
    '.data/',
    '.cache/',
    'test-results/',
    'mobile/android/',
    'mobile/ios/',
  ]),
  js.configs.recommended,
  tseslint.configs.strict,
  { languageOptions: { globals: globals.node }, rules: { eqeqeq: ['error', 'smart'] } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: [...TESTS, '**/*.config.ts'],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
    },
  },
  { files: ['mobile/**/*.{ts,tsx}'], extends: [reactHooks.configs.flat.recommended] },
  {
    files: ['mobile/components/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: "JSXElement > JSXExpressionContainer > Literal[value=' ']",
          message: 'A tablet cannot draw a space outside a Text.',
        },
      ],
    },
  },
  // Metro, Babel and Jest load their settings as CommonJS, and Metro finds assets by `require`.
  { files: ['mobile/**'], rules: { '@typescript-eslint/no-require-imports': 'off' } },
  {
    files: TESTS,
    languageOptions: { globals: { ...globals.jest, ...globals.browser } },
    rules: { '@typescript-eslint/no-non-null-assertion': 'off' },
  },
  APP_LAYERS.map(appLayer),
  forbidImports(['mobile/components/**'], ['@/app/*']),
  forbidImports(['api/src/services/*.ts'], [...ABOVE_SERVICES, './*/*']),
  SERVICES.map((name, at) =>
    forbidImports(
      [`api/src/services/${name}/**`],
      [...ABOVE_SERVICES, ...SERVICES.slice(at + 1).map((above) => `../${above}/*`)],
    ),
  ),
  forbidImports(['e2e/**'], ['**/bench/**']),
  forbidImports(['api/src/database/**'], [...ABOVE_SERVICES, '**/services/**']),
);
