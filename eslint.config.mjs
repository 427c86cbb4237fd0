import eslint from '@eslint/js';
import prettier from 'eslint-config-prettier';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import tseslint from 'typescript-eslint';

/** The app's layers. Each imports only those after it. */
const APP_LAYERS = ['app', 'components', 'hooks', 'store', 'services'];
const APP_LEAVES = ['constants', 'locales', 'styles', 'types'];

function forbidImports(files, regex, message) {
  return {
    files,
    rules: {
      'no-restricted-imports': ['error', { patterns: [{ regex, message }] }],
    },
  };
}

function forbidLayers(folder, above) {
  return forbidImports(
    [`frontend/src/${folder}/**`],
    `^(@/|(\\.\\./)+)(${above.join('|')})(/|$)`,
    `Imports run one way: ${APP_LAYERS.join(' → ')} → domain.`,
  );
}

export default defineConfig(
  globalIgnores([
    '**/dist/',
    '**/.cache/',
    '**/.expo/',
    '**/generated/',
    '**/test-results/',
    'data/',
    'data-demo/',
  ]),
  eslint.configs.recommended,
  tseslint.configs.recommended,
  { languageOptions: { globals: { ...globals.node, ...globals.jest } } },
  {
    files: ['{domain,backend,frontend}/src/**/*.{ts,tsx}'],
    extends: [tseslint.configs.recommendedTypeChecked],
    languageOptions: {
      parserOptions: {
        projectService: true,
        tsconfigRootDir: import.meta.dirname,
      },
    },
  },
  {
    rules: {
      eqeqeq: ['error', 'always', { null: 'ignore' }],
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: ['**/*.js', '**/test/**'],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['frontend/src/**/*.{ts,tsx}'],
    plugins: { 'react-hooks': reactHooks },
    rules: {
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
      // Metro bundles sounds and images through require().
      '@typescript-eslint/no-require-imports': [
        'error',
        { allow: ['\\.(wav|png)$'] },
      ],
    },
  },
  APP_LAYERS.slice(1).map((layer, index) =>
    forbidLayers(layer, APP_LAYERS.slice(0, index + 1)),
  ),
  APP_LEAVES.map((leaf) => forbidLayers(leaf, APP_LAYERS)),
  forbidImports(
    ['domain/src/**'],
    '^[^.]',
    'The domain package is pure TypeScript, with no dependencies.',
  ),
  forbidImports(
    ['backend/src/**/*.controller.ts'],
    '/database/|^pg$',
    'A controller calls a service, and the service calls the database.',
  ),
  forbidImports(
    ['backend/src/**/*.service.ts'],
    '\\.controller$',
    'A service does not know its controller.',
  ),
  prettier,
);
