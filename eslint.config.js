import js from '@eslint/js';
import lingui from 'eslint-plugin-lingui';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

const DEVICE_FILES = ['packages/*/src/**', 'apps/mobile/{app,src}/**'].map(
  (glob) => `${glob}/*.{ts,tsx}`,
);
const BROWSER_GLOBALS = [
  'window',
  'document',
  'navigator',
  'location',
  'localStorage',
  'crypto',
  'TextDecoder',
];
const TEXT_PROPS = /^(label|title|subtitle|message|hint|placeholder|aria-label|\w+Label)$/;
const WORD = /[A-Za-z\u4e00-\u9fff]/;

/** Imports run mobile → replica → ledger and server → ledger, and never into dev/ or test/. */
function restrictImports(directory, forbidden) {
  const group = [
    '**/dev/**',
    '**/test/**',
    '**/bench/**',
    '**/packages/**',
    '**/apps/**',
    ...forbidden,
  ];
  return {
    files: [`${directory}/**/*.{ts,tsx}`],
    rules: { 'no-restricted-imports': ['error', { patterns: [{ group }] }] },
  };
}

export default defineConfig(
  globalIgnores(['**/dist/', '**/.expo/', 'test-results/', 'apps/mobile/{android,ios}/']),
  js.configs.recommended,
  typescript.configs.strict,
  { rules: { eqeqeq: 'error' } },
  {
    files: ['**/*.config.js'],
    languageOptions: { globals: globals.node },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },

  restrictImports('packages/ledger/src', ['@books/*', 'node:*', 'react*', 'expo*']),
  restrictImports('packages/replica/src', [
    '@books/server',
    '@books/mobile',
    'node:*',
    '/react*',
    '/expo*',
  ]),
  restrictImports('apps/server/src', ['@books/replica', '@books/mobile']),
  restrictImports('apps/mobile/{app,src}', ['@books/server', 'node:*', '@nozbe/*']),
  {
    files: ['packages/ledger/src/**/*.ts'],
    rules: {
      'no-restricted-properties': [
        'error',
        { object: 'Date', property: 'now', message: 'The ledger has no clock.' },
        { object: 'Math', property: 'random', message: 'The ledger is deterministic.' },
      ],
    },
  },

  {
    // Chromium has these and Hermes does not, so browser tests cannot catch their use.
    files: DEVICE_FILES,
    ignores: ['**/*.web.{ts,tsx}'],
    rules: { 'no-restricted-globals': ['error', ...BROWSER_GLOBALS] },
  },
  {
    files: ['apps/mobile/{app,src}/**/*.{ts,tsx}'],
    plugins: { 'react-hooks': reactHooks, lingui },
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
      'lingui/t-call-in-function': 'error',
      'lingui/no-expression-in-message': 'error',
      'no-restricted-syntax': [
        'error',
        { selector: `JSXText[value=${WORD}]`, message: 'Translate this text.' },
        {
          selector: `JSXAttribute[name.name=${TEXT_PROPS}] > Literal[value=${WORD}]`,
          message: 'Translate this text.',
        },
      ],
    },
  },
);
