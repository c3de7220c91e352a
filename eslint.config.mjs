import js from '@eslint/js';
import importPlugin from 'eslint-plugin-import';
import reactHooks from 'eslint-plugin-react-hooks';
import tseslint from 'typescript-eslint';

const tooling = ['dev', 'test', 'bench'];
const platforms = ['native', 'web'];
const within = (root, names) => names.map(name => `${root}/${name}`);

// Imports run one way: each entry names what its target may not reach.
const zones = [
  { target: 'domain', from: ['src', 'server', ...platforms, ...tooling] },
  { target: 'server', from: ['src', ...platforms, ...tooling] },
  { target: 'server/core', from: within('server', ['maritime', 'team']) },
  { target: 'server/maritime', from: ['server/team'] },
  { target: ['src', 'App.tsx'], from: ['server', ...platforms, ...tooling] },
  { target: ['native', 'index.js'], from: ['server', 'web', ...tooling] },
  { target: 'web', from: ['server', 'native', ...tooling] },
  { target: 'src/screens', from: ['src/navigation'] },
  {
    target: within('src', ['components', 'hooks']),
    from: within('src', ['navigation', 'screens']),
  },
  {
    target: within('src', ['store', 'services', 'styles']),
    from: within('src', ['navigation', 'screens', 'components', 'hooks']),
  },
  { target: within('src', ['services', 'styles']), from: ['src/store'] },
  {
    target: within('src', ['map', 'components/common']),
    from: within('src', ['navigation', 'screens', 'hooks', 'store']),
  },
];

export default tseslint.config(
  { ignores: ['android', 'ios', 'dist', '.cache', 'test-results'] },
  js.configs.recommended,
  tseslint.configs.recommended,
  {
    plugins: { import: importPlugin, 'react-hooks': reactHooks },
    settings: {
      'import/resolver': { node: { extensions: ['.ts', '.tsx', '.js'] } },
      'import/extensions': ['.ts', '.tsx'],
      'import/parsers': { '@typescript-eslint/parser': ['.ts', '.tsx'] },
    },
    rules: {
      'no-undef': 'off',
      eqeqeq: ['error', 'always', { null: 'ignore' }],
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
      'import/no-restricted-paths': ['error', { zones }],
      'import/no-cycle': ['error', { ignoreExternal: true }],
    },
  },
  {
    files: ['App.tsx', '{src,native,web}/**'],
    rules: {
      'no-console': 'error',
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
    },
  },
  {
    files: ['src/**'],
    ignores: ['src/services/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        'axios',
        'socket.io-client',
        '@react-native-async-storage/async-storage',
      ],
    },
  },
  { files: ['**/*.js', 'test/**'], rules: { '@typescript-eslint/no-require-imports': 'off' } },
);
