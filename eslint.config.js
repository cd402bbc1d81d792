const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const typescriptEslint = require('typescript-eslint');

/** The modules under src/ that each layer may import, besides itself. */
const ALLOWED_IMPORTS = {
  domain: [],
  utils: ['domain'],
  export: ['utils', 'domain'],
  components: ['utils', 'domain', 'theme.ts', 'services/types.ts'],
  contexts: ['utils', 'domain', 'services/types.ts'],
  hooks: ['contexts', 'export', 'utils', 'domain', 'services/types.ts'],
  screens: [
    'hooks',
    'contexts',
    'components',
    'utils',
    'domain',
    'theme.ts',
    'services/types.ts',
    'routes/types.ts',
  ],
  routes: ['screens', 'contexts', 'domain', 'theme.ts'],
  db: ['domain', 'services/types.ts'],
  storage: ['domain', 'services/types.ts'],
  reader: ['services/types.ts'],
  services: ['db', 'storage', 'reader', 'domain'],
};

const importZones = [
  ...Object.entries(ALLOWED_IMPORTS).map(([layer, allowedModules]) => ({
    target: `src/${layer}`,
    from: 'src',
    except: [layer, ...allowedModules],
  })),
  { target: ['src', 'App.tsx', 'index.tsx'], from: ['dev', 'test', 'e2e', 'bench', 'tools'] },
  { target: 'dev', from: ['test', 'e2e', 'bench'] },
];

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'output', 'android', 'ios', 'src/db/migrations']),
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: true }, 'import/internal-regex': '^@/' },
    rules: {
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones: importZones }],
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling']],
          alphabetize: { order: 'asc', caseInsensitive: true },
          'newlines-between': 'always',
        },
      ],
      'no-nested-ternary': 'error',
      // Reports syntax for which React Compiler would silently skip a component.
      'react-hooks/todo': 'error',
    },
  },
  {
    files: ['*.tsx', '{src,dev,tools,bench,plugins}/**/*.{ts,tsx}'],
    extends: [typescriptEslint.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { project: './tsconfig.json', tsconfigRootDir: __dirname } },
  },
  {
    files: ['**/*.config.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
]);
