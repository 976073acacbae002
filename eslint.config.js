import javascript from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import {defineConfig, globalIgnores} from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**'];

const TOOLING = {
  regex: '^(\\.\\./)+(dev|test|bench)/',
  message: 'Production code must not import dev/, test/ or bench/.',
};
const OTHER_WORKSPACE = {
  regex:
    '^(\\.\\./)+((apps|packages)/)?(mobile|web|server|client|domain)/src|^@counterfoil/(mobile|web|server)',
  message:
    'Import another workspace only as @counterfoil/domain or @counterfoil/client.',
};
const CLIENT = {
  regex: '^(@counterfoil/client|react$|react-|@reduxjs/)',
  message: 'The domain and the server must not import client code.',
};
const NODE = {
  regex: '^node:',
  message: 'This code also runs on Hermes or in a browser.',
};
const DOM_RENDERER = {
  regex: '^(react-dom|react-native-web)',
  message: 'Only apps/web and dev/ may import a DOM renderer.',
};
const REACT_NATIVE = {
  regex: '^@?react-native',
  message: 'Only apps/mobile may import React Native.',
};
const NATIVE_SERVICE = {
  regex:
    '^(@react-native-(async-storage|community|firebase|documents)/|@dr\\.pogodin/|react-native-(vision-camera|keychain|share|pdf|blob-util|bluetooth-classic|background-fetch|config))',
  message:
    'Only apps/mobile/src/platform may import this library; use PlatformServices.',
};
const NAMED_ZOD_IMPORT = {
  selector:
    'ImportDeclaration[source.value="zod"] > ImportSpecifier[imported.name="z"]',
  message:
    'Use `import * as z`; with `{z}`, esbuild bundles every locale of Zod.',
};

function restrictImports(directory, patterns) {
  return {
    files: [`${directory}/**`],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        {patterns: [TOOLING, OTHER_WORKSPACE, ...patterns]},
      ],
    },
  };
}

export default defineConfig(
  globalIgnores(['**/dist', 'apps/mobile/{android,ios,vendor}']),
  javascript.configs.recommended,
  typescript.configs.recommended,
  {
    rules: {
      curly: 'error',
      eqeqeq: ['error', 'always', {null: 'ignore'}],
      'no-restricted-syntax': ['error', NAMED_ZOD_IMPORT],
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        {argsIgnorePattern: '^_', ignoreRestSiblings: true},
      ],
    },
  },
  {
    files: ['**/*.{js,cjs,mjs}'],
    languageOptions: {globals: {...globals.node, ...globals.jest}},
    rules: {'@typescript-eslint/no-require-imports': 'off'},
  },
  {
    files: ['**/*.{ts,tsx}'],
    plugins: {'react-hooks': reactHooks},
    rules: {
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': [
        'error',
        {allowExpressions: true},
      ],
      '@typescript-eslint/no-non-null-assertion': 'error',
      'max-lines': [
        'error',
        {max: 300, skipBlankLines: true, skipComments: true},
      ],
    },
  },
  restrictImports('packages/domain', [CLIENT, NODE]),
  restrictImports('packages/client', [NODE, DOM_RENDERER, REACT_NATIVE]),
  restrictImports('apps/server/src', [CLIENT]),
  restrictImports('apps/web/src', [NODE, REACT_NATIVE]),
  restrictImports('apps/mobile/src', [NODE, DOM_RENDERER, NATIVE_SERVICE]),
  restrictImports('apps/mobile/src/platform', [NODE, DOM_RENDERER]),
  {
    files: ['apps/mobile/src/**', 'packages/**'],
    rules: {
      'no-restricted-globals': [
        'error',
        'window',
        'document',
        'navigator',
        'localStorage',
      ],
    },
  },
);
