const { defineConfig } = require('eslint/config');
const expo = require('eslint-config-expo/flat');

const PLATFORM = ['react', 'react-*', '@react-*/*', 'expo', 'expo-*', 'zustand', 'zustand/*'];
const UI = ['**/screens/**', '**/components/**', '**/navigation/**', '**/theme/**', '**/hooks/**'];

// Each of these index files adds from 0.3 to 5.5 MB to the app.
const INDEXES = ['date-fns', 'lucide-react-native', '@expo-google-fonts/inter'].map((name) => ({
  name,
  message: 'Import the one file that you need.',
  allowTypeImports: true,
}));

const forbid = (files, group) => ({
  files,
  rules: {
    'no-restricted-imports': [
      'error',
      {
        paths: INDEXES,
        patterns: [{ group, message: 'Imports run screens → store → rules and services.' }],
      },
    ],
  },
});

module.exports = defineConfig([
  { ignores: ['dist', '.expo', 'android', 'ios', 'test-results'] },
  expo,
  {
    files: ['**/*.ts', '**/*.tsx'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { ignoreRestSiblings: true, argsIgnorePattern: '^_' },
      ],
    },
  },
  forbid(['src/**', 'App.tsx'], ['**/tools/**', '**/tests/**']),
  forbid(['src/{screens,components,navigation,hooks}/**'], ['**/services/**', '**/tools/**']),
  forbid(['src/store/**'], [...UI, ...PLATFORM.filter((name) => !name.startsWith('zustand'))]),
  forbid(['src/services/**'], [...UI, '**/store/**', '**/rules/**']),
  forbid(['src/rules/**', 'src/types/**'], [...UI, ...PLATFORM, '**/store/**', '**/services/**']),
  {
    files: ['src/{screens,components,navigation}/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\()/i]',
          message: 'Use a theme token.',
        },
      ],
    },
  },
]);
