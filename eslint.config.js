import { defineConfig, globalIgnores } from 'eslint/config';
import expoConfig from 'eslint-config-expo/flat.js';

/** The features that each feature may import. The graph has no cycles. */
const FEATURE_DEPENDENCIES = {
  subscription: [],
  reminders: [],
  transfer: [],
  targets: ['subscription'],
  sessions: ['targets'],
  progress: ['targets'],
  scan: ['sessions', 'subscription'],
  plan: ['scan', 'sessions', 'targets'],
  account: ['progress'],
  settings: ['account', 'reminders', 'subscription', 'transfer'],
  home: ['account', 'plan', 'progress', 'scan', 'sessions', 'subscription', 'targets'],
};

/** Each layer may import only the layers after it. */
const LAYERS = ['./app', './src/features', './src/shared', './src/sync', './src/storage', './functions'];

const importZones = [
  { target: ['./index.js', ...LAYERS], from: ['./dev', './test', './scripts'] },
  ...LAYERS.slice(1).map((layer, index) => ({ target: layer, from: LAYERS.slice(0, index + 1) })),
  { target: ['./app', './src', './functions/domain'], from: './functions', except: ['./domain'] },
  ...Object.entries(FEATURE_DEPENDENCIES).map(([feature, dependencies]) => ({
    target: `./src/features/${feature}`,
    from: './src/features',
    except: [`./${feature}`, ...dependencies.map((dependency) => `./${dependency}/index.js`)],
  })),
];

export default defineConfig([
  globalIgnores(['**/.cache', '**/.expo', '**/dist', 'android', 'ios', 'test-results']),
  expoConfig,
  {
    languageOptions: { ecmaVersion: 'latest' },
    rules: {
      'import/no-restricted-paths': ['error', { zones: importZones }],
      'max-lines': ['error', 250],
      'no-nested-ternary': 'error',
      'no-shadow': 'error',
      'prefer-const': 'error',
    },
  },
  {
    files: ['app/**', 'src/**'],
    ignores: ['src/shared/theme/**'],
    rules: {
      'no-restricted-globals': ['error', { name: '__DEV__', message: 'Hand in a service instead.' }],
      'no-restricted-syntax': [
        'error',
        { selector: 'Literal[value=/^#[0-9a-f]{3,8}$/i]', message: 'Use a colour from the theme.' },
        { selector: 'Property[key.name="fontSize"] > Literal', message: 'Use a text style from the theme.' },
      ],
    },
  },
  {
    files: ['dev/**', 'functions/**', 'scripts/**', 'test/**', '**/*.cjs'],
    languageOptions: { globals: { Buffer: 'readonly', __dirname: 'readonly' } },
  },
]);
