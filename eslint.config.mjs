import js from '@eslint/js';
import i18next from 'eslint-plugin-i18next';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';
import { builtinModules } from 'node:module';
import tseslint from 'typescript-eslint';

const TESTS = ['**/*.{test,spec}.{ts,tsx}', '**/testing/**', 'tests/**'];

/** The workspace modules that each package may import. Apps may import any package. */
const PACKAGE_IMPORTS = {
  domain: [],
  protocol: ['domain'],
  documents: ['domain'],
  device: ['domain', 'protocol'],
  office: ['domain', 'protocol'],
};

const ACROSS_WORKSPACES = {
  regex:
    '^@fob/(server|console|mobile)|\\.\\./(apps|packages|(domain|protocol|documents|device|office|server|console)/src|mobile)/',
  message: 'Import a package by its name, and never an app.',
};

const DEVICE_APIS = {
  regex:
    '^(expo-(?!status-bar|linear-gradient)|@bugsnag/|@op-engineering/|@react-native-community/|react-native-(app-auth|share|ble-manager|view-shot))',
  allowTypeImports: true,
  message: 'Only platform/ touches a device API.',
};

const forbid = (...patterns) => ({
  '@typescript-eslint/no-restricted-imports': ['error', { patterns }],
});

const packageBoundaries = Object.entries(PACKAGE_IMPORTS).map(([name, allowed]) => ({
  files: [`packages/${name}/**`],
  ignores: TESTS,
  rules: forbid(
    ACROSS_WORKSPACES,
    {
      regex: `^@fob/(?!(${allowed.join('|')})$)`,
      message: `${name} may import ${allowed.join(' and ') || 'no other module'}.`,
    },
    {
      regex: `^(node:|react|expo|@expo|(${builtinModules.join('|')})$)`,
      message: 'Packages run anywhere: pass in the database, the clock and ids.',
    },
  ),
}));

export default tseslint.config(
  { ignores: ['**/{dist,.expo,.cache,test-results}/', 'apps/mobile/{android,ios}/'] },
  js.configs.recommended,
  tseslint.configs.strict,
  {
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', varsIgnorePattern: '^_' },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  { files: TESTS, rules: { '@typescript-eslint/no-non-null-assertion': 'off' } },
  { files: ['**/*.{js,mjs,cjs}'], languageOptions: { globals: globals.node } },
  {
    // Expo's tools load their configuration as CommonJS.
    files: ['apps/mobile/**/*.{js,cjs}'],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  ...packageBoundaries,
  { files: ['apps/**'], rules: forbid(ACROSS_WORKSPACES) },
  {
    files: ['apps/mobile/{app,features,ui,locales}/**'],
    ignores: TESTS,
    rules: forbid(ACROSS_WORKSPACES, DEVICE_APIS),
  },
  {
    files: ['apps/{mobile,console}/**/*.{ts,tsx}'],
    plugins: { 'react-hooks': reactHooks },
    rules: { 'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error' },
  },
  {
    files: ['apps/{mobile,console}/**/*.tsx'],
    ignores: TESTS,
    plugins: { i18next },
    rules: { 'i18next/no-literal-string': 'error' },
  },
);
