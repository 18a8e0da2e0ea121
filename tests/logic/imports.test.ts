import { execFileSync } from 'node:child_process';
import { readdirSync } from 'node:fs';

// ESLint loads its config with import(), which Jest's sandbox lacks, so it runs in its own process.
const LINT = `
  const eslint = new (require('eslint').ESLint)({
    ruleFilter: ({ ruleId }) => ruleId === 'no-restricted-imports',
  });
  const lint = async ([filePath, source]) => {
    const [result] = await eslint.lintText('export * from "' + source + '";', { filePath });
    return result.messages.map(({ message }) => message).join();
  };
  Promise.all(JSON.parse(require('node:fs').readFileSync(0, 'utf8')).map(lint))
    .then((messages) => console.log(JSON.stringify(messages)));`;

type Case = [file: string, source: string, message: RegExp];

const cross = (files: string[], sources: string[], message: RegExp): Case[] =>
  files.flatMap((file) => sources.map((source): Case => [file, source, message]));

const fileIn = (...folders: string[]) => folders.map((folder) => `src/${folder}/sample.ts`);
const moduleIn = (...folders: string[]) => folders.map((folder) => `@/${folder}/sample`);

const FOLDERS = readdirSync('src', { withFileTypes: true })
  .filter((entry) => entry.isDirectory())
  .map(({ name }) => name);
const APP = [...fileIn(...FOLDERS, 'screens/parent/tasks'), 'App.tsx', 'index.ts'];
const UI = ['screens', 'components', 'navigation', 'hooks'];
const PLATFORM = [
  'react',
  'react-native',
  'expo-file-system',
  '@react-navigation/native',
  '@expo-google-fonts/inter/700Bold',
];
const LAYERS = /Imports run screens/;
const ALLOWED = /^$/;

const RULES: Record<string, Case[]> = {
  'the app imports no tool or test': cross(
    APP,
    ['@tools/fakes/clock', './tools/fakes/clock', '../../tools/fakes/clock', './tests/histories'],
    /Tools and tests/,
  ),
  'no import climbs out of its folder': cross(APP, ['..', '../a', './../a', '@/../App'], /instead/),
  'no large index is imported': cross(
    APP,
    ['date-fns', 'lucide-react-native', '@expo-google-fonts/inter'],
    /the one file/,
  ),
  'the screens import no service': cross(fileIn(...UI), moduleIn('services'), LAYERS),
  'the store imports no screen or platform module': cross(
    fileIn('store', 'store/actions'),
    [...moduleIn(...UI, 'theme'), ...PLATFORM],
    LAYERS,
  ),
  'a service imports no other layer': cross(
    fileIn('services'),
    moduleIn(...UI, 'theme', 'store', 'rules'),
    LAYERS,
  ),
  'rules and types import no other layer or platform module': cross(
    fileIn('rules', 'types'),
    [...moduleIn(...UI, 'theme', 'store', 'services'), ...PLATFORM, 'zustand/vanilla'],
    LAYERS,
  ),
  'imports that follow the layers pass': [
    ...cross(APP, ['./sample', '@/types/family', '@assets/verses.json'], ALLOWED),
    ...cross(fileIn(...UI), [...moduleIn('store', 'rules'), ...PLATFORM], ALLOWED),
    ...cross(fileIn('store'), [...moduleIn('rules', 'services'), 'zustand/vanilla'], ALLOWED),
    ...cross(['tests/logic/sample.ts'], ['@tools/fakes/clock', '../histories'], ALLOWED),
  ],
};

test.each(Object.entries(RULES))('%s', (_, cases) => {
  const input = JSON.stringify(cases);
  const messages: string[] = JSON.parse(
    execFileSync(process.execPath, ['-e', LINT], { input, encoding: 'utf8' }),
  );
  const wrong = cases.filter(([, , expected], index) => !expected.test(messages[index] ?? ''));
  expect(wrong).toEqual([]);
});
