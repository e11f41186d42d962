import js from '@eslint/js';
import jest from 'eslint-plugin-jest';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig } from 'eslint/config';
import globals from 'globals';
import { builtinModules } from 'node:module';
import typescript from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**'];

const TOOLING = {
  regex: '^react-native-web|^\\..*/(dev|test|benchmarks|scripts)/',
  message: 'src/ ships in the release bundle and cannot import development code.',
};
const NODE_BUILTINS = {
  regex: `^node:|^(${builtinModules.join('|')})$`,
  message: 'src/ runs on Hermes, which has no Node modules.',
};
const NATIVE_SERVICES = {
  regex:
    '^\\..*/native/|^expo($|[-/])|^react-native-keychain|^@react-native-(async-storage|clipboard|community)/',
  message: 'Use the injected services. Only src/api/native/ imports native modules.',
};
const USER_INTERFACE = {
  regex:
    '^@?react-native|^@react-navigation|^@shopify/flash-list|^\\..*/(screens/|components/|App$|theme$)',
  message: 'src/api/ is independent of React Native and the screens.',
};
const STORES = { regex: '^\\..*/stores/', message: 'Only screens read stores.' };
const SCREENS = { regex: '^\\..*/screens/', message: 'Only App.tsx and screens import screens.' };
const COMPONENTS = { regex: '^\\..*/components/', message: 'src/api/ cannot import components.' };
const ABOVE_URL = {
  regex: '^\\..*/(analysis|batch|export|http|messages|security|storage)/',
  message: 'src/api/url/ and src/api/text/ are the lowest layer.',
};

function restrictImports(directory, patterns) {
  return {
    files: [`${directory}/**`],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': ['error', { patterns: [TOOLING, NODE_BUILTINS, ...patterns] }],
    },
  };
}

export default defineConfig(
  { ignores: ['android/', 'ios/', 'build/', 'coverage/', '.expo/'] },
  js.configs.recommended,
  typescript.configs.strict,
  reactHooks.configs.flat.recommended,
  {
    rules: {
      curly: 'error',
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  {
    files: ['**/*.js'],
    languageOptions: { sourceType: 'commonjs', globals: globals.node },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['src/**'],
    ignores: TEST_FILES,
    rules: {
      'no-console': 'error',
      // These globals are absent on the phone or behave differently there than on Node.
      'no-restricted-globals': [
        'error',
        ...['window', 'document', 'process', 'Buffer', '__DEV__'],
        ...['fetch', 'URL', 'URLSearchParams', 'TextDecoder'],
      ],
    },
  },
  restrictImports('src', [NATIVE_SERVICES]),
  restrictImports('src/components', [NATIVE_SERVICES, STORES, SCREENS]),
  restrictImports('src/api', [NATIVE_SERVICES, USER_INTERFACE, STORES]),
  restrictImports('src/api/stores', [NATIVE_SERVICES, USER_INTERFACE]),
  restrictImports('src/api/{url,text}', [NATIVE_SERVICES, USER_INTERFACE, STORES, ABOVE_URL]),
  restrictImports('src/api/native', [STORES, SCREENS, COMPONENTS]),
  {
    files: TEST_FILES,
    extends: [jest.configs['flat/recommended']],
  },
);
