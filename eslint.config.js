// Lint rules for every workspace. Source files get type-aware rules; tests do not.
import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import tseslint from 'typescript-eslint';
import { importDirectionConfigs } from './eslint.imports.js';

const CLOCK_MESSAGE =
  'Use the Clock device: Android suspends JS timers when the screen locks.';
const TIMER_GLOBALS = [
  'setTimeout',
  'setInterval',
  'setImmediate',
  'clearTimeout',
  'clearInterval',
  'requestAnimationFrame',
];

export default defineConfig(
  globalIgnores([
    '**/android',
    '**/ios',
    '**/out',
    '**/vendor',
    '**/test-results',
  ]),
  js.configs.recommended,
  tseslint.configs.recommended,
  {
    languageOptions: { globals: globals.node },
    rules: { eqeqeq: 'error', 'no-nested-ternary': 'error' },
  },
  {
    files: [
      'packages/*/{src,dev,scripts}/**/*.{ts,tsx}',
      'packages/mobile/App.tsx',
    ],
    extends: [tseslint.configs.recommendedTypeChecked],
    languageOptions: {
      parserOptions: {
        projectService: true,
        tsconfigRootDir: import.meta.dirname,
      },
    },
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': [
        'error',
        { allowExpressions: true },
      ],
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: [
      'packages/mobile/{src,dev}/**/*.{ts,tsx}',
      'packages/mobile/App.tsx',
    ],
    extends: [reactHooks.configs.flat.recommended],
  },
  {
    files: ['packages/{mobile,shared}/src/**/*.{ts,tsx}'],
    ignores: ['packages/mobile/src/devices/phone/clock.ts'],
    rules: {
      'no-restricted-globals': [
        'error',
        ...TIMER_GLOBALS.map(name => ({ name, message: CLOCK_MESSAGE })),
      ],
      'no-restricted-properties': [
        'error',
        { object: 'Date', property: 'now', message: CLOCK_MESSAGE },
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector: 'NewExpression[callee.name="Date"][arguments.length=0]',
          message: CLOCK_MESSAGE,
        },
      ],
    },
  },
  {
    files: [
      'packages/mobile/*.config.js',
      'packages/mobile/test/**/*.{js,ts,tsx}',
    ],
    languageOptions: { globals: globals.jest },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  importDirectionConfigs
);
