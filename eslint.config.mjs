import js from '@eslint/js';
import i18next from 'eslint-plugin-i18next';
import jest from 'eslint-plugin-jest';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

const TESTS = ['**/*.test.{ts,tsx}', 'tests/**'];

const folder = (name) => ({
  regex: `^(\\.\\.?/)+${name}/`,
  message: `This program may not import ${name}/.`,
});
const appAlias = { regex: '^@/', message: 'Only the phone app may import src/.' };
const react = { regex: '^(p?react)($|[-/])', message: 'common/ holds no views.' };
const vendors = {
  regex:
    '^(firebase|@notifee|@flyerhq|@react-native-|expo|react-native-(?!svg|modal|safe-area|gesture|uuid))',
  message: 'Reach Firebase and device modules through a service contract.',
};
const secondZod = {
  regex: '^zod$',
  message: 'Import zod/v4, or Metro bundles a second copy beside that of zod/mini.',
};

const forbidImports = (files, patterns) => ({
  files,
  ignores: TESTS,
  rules: {
    'no-restricted-imports': [
      'error',
      { patterns: [folder('dev'), folder('tests'), secondZod, ...patterns] },
    ],
  },
});

export default defineConfig(
  { ignores: ['android', 'ios', 'build', 'functions/lib', 'vendor'] },
  js.configs.recommended,
  {
    rules: {
      eqeqeq: 'error',
      'no-console': 'error',
      'no-nested-ternary': 'error',
      'max-lines': ['error', { max: 300, skipBlankLines: true, skipComments: true }],
    },
  },
  { files: ['**/*.{js,mjs}'], languageOptions: { globals: globals.node } },
  { files: ['bench/**/*.js'], languageOptions: { globals: globals.browser } },
  { files: ['**/*.{ts,tsx}'], extends: [typescript.configs.recommended] },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    extends: [typescript.configs.recommendedTypeCheckedOnly],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/no-non-null-assertion': 'error',
      // Services and stores are closures, so their methods are safe to pass around.
      '@typescript-eslint/unbound-method': 'off',
    },
  },
  { files: ['{src,web,dev}/**/*.{ts,tsx}'], extends: [reactHooks.configs.flat.recommended] },
  { files: ['{src,web}/**/*.tsx'], ignores: TESTS, extends: [i18next.configs['flat/recommended']] },
  { files: ['{dev,scripts,bench}/**'], rules: { 'no-console': 'off' } },
  { files: TESTS, extends: [jest.configs['flat/recommended']] },
  // Contract suites are exported, so that any adapter can be run against them.
  { files: ['tests/contracts/*Contract.ts'], rules: { 'jest/no-export': 'off' } },

  forbidImports(['index.js', 'src/**'], [folder('web'), folder('functions')]),
  forbidImports(['src/!(services)/**'], [folder('web'), folder('functions'), vendors]),
  forbidImports(['web/**'], [folder('src'), folder('functions'), appAlias]),
  forbidImports(['functions/**'], [folder('src'), folder('\\.\\./web'), appAlias]),
  forbidImports(['common/**'], [folder('src'), folder('web'), folder('functions'), appAlias, react])
);
