import { readdirSync } from 'node:fs';
import expo from 'eslint-config-expo/flat.js';
import globals from 'globals';

// A layer may import only those before it.
const LAYERS = ['core', 'storage', 'services', 'shared', 'features', 'watch', 'shell'];
const features = readdirSync(new URL('src/features', import.meta.url));

const zones = [
  ...LAYERS.slice(0, -1).map((layer, index) => ({
    target: `./src/${layer}`,
    from: LAYERS.slice(index + 1).map((later) => `./src/${later}`),
  })),
  ...features.map((name) => ({ target: `./src/features/${name}`, from: './src/features', except: [`./${name}`] })),
  { target: './src/watch', from: './src/features' },
  { target: './src', from: './server' },
  { target: './server', from: './src', except: ['./core'] },
];

// Node and browsers have these, so no test would miss them.
const NOT_IN_HERMES = [
  { property: 'toSorted' },
  ...['ListFormat', 'RelativeTimeFormat', 'DisplayNames', 'Segmenter', 'Locale'].map((property) => ({
    object: 'Intl',
    property,
  })),
].map((name) => ({ ...name, message: "Hermes, the phone's engine, may lack it." }));

export default [
  { ignores: ['dist', '.expo', 'test-results'] },
  ...expo,
  {
    settings: { 'import/ignore': ['node_modules'] },
    rules: {
      eqeqeq: ['error', 'always', { null: 'ignore' }],
      'prefer-const': 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': ['error', { zones }],
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'react-hooks/exhaustive-deps': 'error',
    },
  },
  {
    files: ['src/core/**'],
    ignores: ['**/*.test.js'],
    rules: { 'no-restricted-imports': ['error', { patterns: ['react*', 'expo*', 'node:*'] }] },
  },
  { files: ['src/**'], rules: { 'react/jsx-no-literals': 'error' } },
  {
    files: ['src/**'],
    ignores: ['**/*.test.js', '**/*.web.js'],
    rules: { 'no-restricted-properties': ['error', ...NOT_IN_HERMES] },
  },
  {
    files: ['server/**', 'scripts/**', 'bench/**', 'test/**', '**/*.test.js', '*.config.*'],
    languageOptions: { globals: globals.node },
  },
  { files: ['test/native/**'], languageOptions: { globals: globals.jest } },
];
