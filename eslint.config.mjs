import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import tseslint from 'typescript-eslint';

/** Imports point one way: each layer may import only those after it. */
const LAYERS = [
  ['routes'],
  ['pages'],
  ['components'],
  ['hooks'],
  ['feedback', 'redux'],
  ['services'],
  ['api'],
];

const folders = (names) => names.map((name) => `./src/${name}`);

const zones = [
  ...LAYERS.slice(1).map((layer, index) => ({
    target: folders(layer),
    from: folders(LAYERS.slice(0, index + 1).flat()),
  })),
  { target: folders(['theme', 'i18n']), from: folders(LAYERS.slice(0, -1).flat()) },
  { target: './src/infrastructure', from: folders(['routes', 'pages', 'redux']) },
  { target: './src/domain', from: './src', except: ['./domain'] },
  {
    target: './server',
    from: './src',
    except: ['./domain'],
    message: 'The server imports only src/domain.',
  },
  {
    target: ['./App.tsx', ...folders([...LAYERS.flat(), 'theme', 'i18n'])],
    from: './src/infrastructure',
    message: 'Only the entries import infrastructure.',
  },
  { target: './src', from: './server' },
  {
    target: ['./src', './server', './App.tsx', './index.tsx', './index.web.tsx'],
    from: ['./dev', './test'],
    message: 'Nothing shipped imports dev/ or test/.',
  },
];

export default defineConfig(
  globalIgnores(['**/dist', '**/.expo', 'dev/.data', 'test-results', 'android', 'ios']),
  expo,
  {
    settings: { 'import/resolver': { node: { extensions: ['.ts', '.tsx', '.mts', '.js'] } } },
    rules: {
      'import/no-restricted-paths': ['error', { zones }],
      'no-restricted-globals': [
        'error',
        { name: '__DEV__', message: 'Hand a stand-in in from dev/.' },
      ],
      'no-restricted-imports': [
        'error',
        {
          paths: [
            {
              name: 'iconsax-react-nativejs',
              allowTypeImports: true,
              message: 'Import icons one by one: the package root doubles the bundle.',
            },
          ],
        },
      ],
      // A Playwright fixture that uses no other must still destructure its first parameter.
      'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }],
      // TypeScript checks these, and faster.
      'import/no-unresolved': 'off',
      'import/namespace': 'off',
      'import/default': 'off',
      'import/named': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { files: ['**/*.{js,cjs}'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.{ts,tsx,mts}'],
    languageOptions: { parser: tseslint.parser },
    plugins: { '@typescript-eslint': tseslint.plugin },
    rules: {
      '@typescript-eslint/no-unused-vars': [
        'error',
        { ignoreRestSiblings: true, argsIgnorePattern: '^_' },
      ],
      'no-unused-vars': 'off',
      'no-undef': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx,mts}'],
    ignores: ['test/**'],
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      // Reports syntax that makes the React Compiler skip a component or a hook.
      'react-hooks/todo': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
    },
  },
);
