import js from '@eslint/js';
import expo from 'eslint-plugin-expo';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescript from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**', 'bench/**'];

const DEVELOPMENT_IMPORTS = {
  group: [
    '@league/dev-server',
    '@league/preview',
    '@league/test-support/*',
    '**/dev/**',
    '**/test/**',
  ],
  message: 'Production code does not import dev/ or test/.',
};
const APP_IMPORTS = {
  group: [
    '@league/server',
    '@league/mobile',
    '@league/web',
    '**/apps/**',
    '**/{server,mobile,web}/src/**',
  ],
  message: 'Imports run one way: dev, then apps, then packages. No app imports another.',
};
const INPUT_OUTPUT_IMPORTS = {
  group: ['node:*', 'react', '@league/*'],
  message: 'The domain package does no I/O and depends on no other workspace.',
};

function restrictImports(...patterns) {
  return {
    'no-restricted-imports': [
      'error',
      { patterns: [DEVELOPMENT_IMPORTS, APP_IMPORTS, ...patterns] },
    ],
  };
}

const phoneRules = {
  ...restrictImports({
    regex: '^lucide-react-native$',
    allowTypeImports: true,
    message: 'Import lucide-react-native/icons/<name>; the root import adds 1.7 MB.',
  }),
  'expo/no-env-var-destructuring': 'error',
  'expo/no-dynamic-env-var': 'error',
  'no-restricted-globals': [
    'error',
    'window',
    'document',
    'localStorage',
    'navigator',
    'location',
    'crypto',
  ],
  'no-restricted-syntax': [
    'error',
    {
      selector:
        "CallExpression[callee.object.name='StyleSheet'] > ArrowFunctionExpression:not(:has(Property[value.type='ObjectExpression']:has(Identifier[name='theme'])))",
      message:
        'A themed sheet needs one plain style that reads theme: with functions only, Unistyles misses a theme change before its first render in the preview.',
    },
    {
      selector:
        ':matches(Identifier, JSXIdentifier)[name=/^(Suspense|lazy|Activity|freezeOnBlur|enableFreeze)$/]',
      message: 'Unistyles 3.3 crashes natively when a suspended or frozen view unmounts.',
    },
    {
      selector: "BinaryExpression[left.property.name='OS'][right.value='web']",
      message: 'The phone app has no web branch; the preview passes its own Device.',
    },
  ],
};

export default defineConfig(
  globalIgnores([
    '**/dist/',
    '**/.expo/',
    '.data/',
    'screenshots/',
    '**/test-results/',
    '**/generated-types.ts',
  ]),
  js.configs.recommended,
  typescript.configs.strict,
  reactHooks.configs.flat.recommended,
  {
    rules: {
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { ignoreRestSiblings: true, argsIgnorePattern: '^_' },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    files: TEST_FILES,
    rules: {
      'no-restricted-properties': [
        'error',
        {
          object: 'vi',
          property: 'mock',
          message: 'Vitest files share their imports, so the mock would leak. Use vi.spyOn.',
        },
      ],
    },
  },
  { files: ['apps/**', 'packages/**'], ignores: TEST_FILES, rules: restrictImports() },
  {
    files: ['packages/domain/**'],
    ignores: TEST_FILES,
    rules: restrictImports(INPUT_OUTPUT_IMPORTS),
  },
  { files: ['apps/mobile/**'], ignores: TEST_FILES, plugins: { expo }, rules: phoneRules },
  {
    files: ['**/*.cjs', '{apps/mobile,dev/preview}/*.js'],
    languageOptions: {
      sourceType: 'commonjs',
      globals: { __dirname: 'readonly', process: 'readonly' },
    },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
);
