import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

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

/** Returns zones that forbid each feature to import the features that depend on it, directly or not. */
function createFeatureZones(featuresDirectory) {
  const dependentsByFeature = new Map(readdirSync(featuresDirectory).map((feature) => [feature, new Set()]));
  for (const filePath of readdirSync(featuresDirectory, { recursive: true }).filter((name) => /\.tsx?$/.test(name))) {
    const source = readFileSync(path.join(featuresDirectory, filePath), 'utf8');
    for (const [, feature] of source.matchAll(/'(?:@\/features|\.\.)\/([\w-]+)\//g))
      dependentsByFeature.get(feature)?.add(filePath.split(path.sep)[0]);
  }
  return [...dependentsByFeature].flatMap(([feature, dependents]) => {
    // A `Set` iterator also visits the items that are added during the loop.
    for (const dependent of dependents) for (const name of dependentsByFeature.get(dependent)) dependents.add(name);
    dependents.delete(feature);
    if (dependents.size === 0) return [];
    return {
      target: path.join(featuresDirectory, feature),
      from: [...dependents].map((dependent) => path.join(featuresDirectory, dependent)),
      message: 'Features form no import cycle. Move the shared code to a lower layer.',
    };
  });
}

const IMPORT_ZONES = [
  ...createFeatureZones(path.join(import.meta.dirname, 'mobile/src/features')),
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
    files: ['**/*.config.{js,cjs}'],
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
