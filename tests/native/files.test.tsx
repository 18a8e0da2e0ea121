import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import { deviceSpare } from '@/services/spare';
import { COPIED_KEY, ownerOfKey, ROOT_KEY } from '@/store/format/keys';
import { addAva, finishOn } from '../histories';
import { launch, launchAfter, moveTo, pass, tap, type } from './phone';

// The files are expo-file-system's own in-memory stand-in. The pickers' answers are set here.

const folder = new Directory(Paths.cache, 'picked');
const failure = (code) => Object.assign(new Error(code), { code });
const CANCELLED = { ios: 'ERR_FILE_PICKING_CANCELLED', android: 'ERR_PICKER_CANCELLED' };

/** A picker that is open until the returned function is given its answer. */
function openPicker(owner, method) {
  let answer;
  jest.spyOn(owner, method).mockReturnValueOnce(new Promise((resolve) => (answer = resolve)));
  return async (value) => {
    answer(value);
    await pass(500);
  };
}

async function saveBackup(pick) {
  jest.spyOn(Directory, 'pickDirectoryAsync').mockImplementationOnce(pick);
  await tap('Save a backup');
}

beforeEach(async () => {
  if (folder.exists) folder.delete();
  folder.create();
  await launchAfter([...addAva(), ...finishOn(1)]);
  await tap('Parent panel', ...'1234', 'Settings');
});

test('a backup is saved and restored through pickers that lock the panel', async () => {
  const pickFolder = openPicker(Directory, 'pickDirectoryAsync');
  await tap('Save a backup');
  await moveTo('background');
  await pickFolder(folder);
  await moveTo('active');
  expect(screen.getByText('Backup saved')).toBeOnTheScreen();
  const [file] = folder.list();
  expect(file.name).toMatch(/^habit-tracker-2027-03-01-\d{6}\.json$/);
  await tap('OK', 'Parent panel', ...'1234', 'Settings');
  expect(screen.getByText(/^Last saved on Mon 1 Mar 2027/)).toBeOnTheScreen();

  file.write(`\ufeff${await file.text()}`);
  const pickFile = openPicker(File, 'pickFileAsync');
  await tap('Restore from a backup');
  await moveTo('background');
  await moveTo('active');
  await pickFile({ result: file, canceled: false });
  type('Parent PIN', '1234');
  type('Type ERASE to confirm', 'ERASE');
  expect(file.exists).toBe(Platform.OS === 'android');
  await tap('Restore');
  expect(screen.getByText('Backup restored')).toBeOnTheScreen();
  await tap('OK');
  expect(screen.getByText('Who are you?')).toBeOnTheScreen();
  expect(screen.getByText('5 coins')).toBeOnTheScreen();
});

test('a cancelled picker changes nothing and says nothing', async () => {
  await saveBackup(() => Promise.reject(failure(CANCELLED[Platform.OS])));
  jest.spyOn(File, 'pickFileAsync').mockResolvedValueOnce({ result: null, canceled: true });
  await tap('Restore from a backup');
  expect(screen.queryByRole('button', { name: 'OK' })).toBeNull();
  expect(screen.getByText('No backup has been saved yet.')).toBeOnTheScreen();
});

test('a failed picker or write is told, and leaves no file', async () => {
  await saveBackup(() => Promise.reject(failure('ERR_INVALID_PERMISSION')));
  expect(screen.getByText('No backup was saved')).toBeOnTheScreen();
  await tap('OK');

  const file = folder.createFile('half.json', 'application/json');
  file.write = () => {
    throw failure('ERR_UNABLE_TO_WRITE');
  };
  await saveBackup(async () => ({ createFile: () => file }));
  expect(screen.getByText('No backup was saved')).toBeOnTheScreen();
  expect(folder.list()).toEqual([]);
  await tap('OK');
  expect(screen.getByText('No backup has been saved yet.')).toBeOnTheScreen();
});

test('a file that cannot be read is told', async () => {
  const result = new File(folder, 'gone.json');
  jest.spyOn(File, 'pickFileAsync').mockResolvedValueOnce({ result, canceled: false });
  await tap('Restore from a backup');
  expect(screen.getByText(/couldn't be read/)).toBeOnTheScreen();
});

test('the spare is in a folder that reaches no cloud, and outlives the database', async () => {
  const hasSpare = (parent) => new Directory(parent, 'spare').exists;
  const isIos = Platform.OS === 'ios';
  expect([hasSpare(Paths.cache), hasSpare(Paths.document)]).toEqual([isIos, !isIos]);
  screen.unmount();
  await AsyncStorage.clear();
  await launch();
  await tap('Use the spare copy');
  expect(screen.getByRole('button', { name: /^Ava, 5 coins, Streak 1/ })).toBeOnTheScreen();
});

test("a lost page comes back from the spare's files, and a deleted child leaves them", async () => {
  screen.unmount();
  await AsyncStorage.multiRemove((await AsyncStorage.getAllKeys()).filter(ownerOfKey));
  await launch();
  await tap(
    'Use the spare copy',
    'Parent panel',
    ...'1234',
    /^Ava, Completed, 5 coins/,
    'Delete child',
  );
  type("Type the child's name", 'Ava');
  await tap('Delete');
  await pass(2000);
  expect((await deviceSpare.keys()).sort()).toEqual([COPIED_KEY, ROOT_KEY]);
});
