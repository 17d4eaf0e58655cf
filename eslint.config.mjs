import { defineConfig, globalIgnores } from 'eslint/config';
import expoConfig from 'eslint-config-expo/flat.js';

/** Returns zones that forbid each layer to import the layers before it. */
function createLayerZones(sourceDirectory, layers) {
  const paths = layers.map((names) => names.map((name) => `${sourceDirectory}/${name}`));
  return paths.slice(1).map((target, index) => ({
    target,
    from: paths.slice(0, index + 1).flat(),
    message: `Imports run one way: ${layers.map((names) => names.join(', ')).join(' → ')}.`,
  }));
}

const IMPORT_ZONES = [
  ...createLayerZones('server/src', [
    ['routers', 'jobs', 'cli'],
    ['services'],
    ['realtime', 'gateways', 'geo', 'media'],
    ['db'],
  ]),
  ...createLayerZones('mobile/src', [
    ['app'],
    ['features'],
    ['components'],
    ['api', 'sync', 'auth'],
    ['platform', 'theme'],
  ]),
  { target: 'server/src/routers', from: 'server/src/db', message: 'Routers hold no SQL.' },
  { target: 'core/src', from: ['server', 'mobile'] },
  { target: 'server/src', from: 'mobile' },
  { target: 'mobile/src', from: 'server' },
  {
    target: ['core/src', 'server/src', 'mobile/src', 'mobile/index.ts'],
    from: ['dev', 'e2e', 'bench', 'core/test', 'server/test', 'mobile/test'],
    message: 'Production source imports no development or test code.',
  },
];

const TEST_FILES = ['*/test/**', 'e2e/**'];

export default defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', '.data/', '**/expo-env.d.ts', '{mobile,dev}/{ios,android}/']),
  expoConfig,
  {
    settings: {
      'import/resolver': { typescript: { project: 'mobile/tsconfig.json' } },
      'import/ignore': ['node_modules'],
    },
    rules: {
      'import/no-restricted-paths': ['error', { basePath: import.meta.dirname, zones: IMPORT_ZONES }],
      'max-lines': ['error', 400],
      // TypeScript checks these, without parsing every imported module again.
      'import/namespace': 'off',
      'import/named': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    // Only Metro inlines `process.env`.
    ignores: ['mobile/src/**'],
    rules: { 'expo/no-env-var-destructuring': 'off', 'expo/no-dynamic-env-var': 'off' },
  },
  {
    files: ['core/src/**'],
    rules: { 'no-restricted-imports': ['error', { patterns: ['node:*', 'react*', 'expo*'] }] },
  },
  {
    files: ['**/*.config.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': 'off',
      '@typescript-eslint/no-require-imports': 'off',
      'no-empty-pattern': 'off',
    },
  },
]);
