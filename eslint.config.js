const { defineConfig } = require('eslint/config');
const expo = require('eslint-config-expo/flat');

const PLATFORM = [
  'react',
  'react-*',
  '@react-*/*',
  'expo',
  'expo-*',
  '@expo*/*',
  'zustand',
  'zustand/*',
];
const UI = ['**/screens/**', '**/components/**', '**/navigation/**', '**/theme/**', '**/hooks/**'];

// Each of these index files adds from 0.3 to 5.5 MB to the app.
const INDEXES = ['date-fns', 'lucide-react-native', '@expo-google-fonts/inter'].map((name) => ({
  name,
  message: 'Import the one file that you need.',
  allowTypeImports: true,
}));

const EVERYWHERE = [
  { regex: '(^|[/@])(tools|tests)(/|$)', message: 'Tools and tests stay out of the app.' },
  { regex: '(^|/)\\.\\.(/|$)', message: 'Import from "@/" or "@assets/" instead of "../".' },
];

// A later block replaces a rule's options, so each one carries the bans that hold everywhere.
const restrict = (files, ...patterns) => ({
  files,
  rules: {
    'no-restricted-imports': ['error', { paths: INDEXES, patterns: [...EVERYWHERE, ...patterns] }],
  },
});

const forbid = (files, group) =>
  restrict(files, { group, message: 'Imports run screens → store → rules and services.' });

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
  restrict(['src/**', 'App.tsx', 'index.ts']),
  forbid(['src/{screens,components,navigation,hooks}/**'], ['**/services/**']),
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
