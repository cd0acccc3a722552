import { printAsync } from 'expo-print';
import { getItem } from 'expo-secure-store';
import { handset, reportNetwork } from '~/testing/handset';
import { onConnectionChange } from './network';
import { pickFile } from './pick-file';
import { printPage } from './print';
import { saveFile } from './save-file';
import { takePhoto } from './take-photo';
import { vault } from './vault';

test('a photo leaves no copy outside the database, not even of one that was given up', async () => {
  const gallery = 'file:///storage/emulated/0/Pictures/wedding.jpg';
  handset.files.add(gallery);
  handset.picker = { code: 'E_PICKER_CANCELLED' };
  expect(await takePhoto('camera')).toBeUndefined();
  handset.picker = { data: '/9j/4AAQ' };
  expect(await takePhoto('camera')).toBe('/9j/4AAQ');
  expect([...handset.files]).toEqual([gallery]);
});

test('a refused camera is named as that', async () => {
  handset.picker = { code: 'E_NO_CAMERA_PERMISSION' };
  await expect(takePhoto('camera')).rejects.toMatchObject({ code: 'photo_not_allowed' });
});

test.each([
  ['CI', 595, 842],
  ['CO', 612, 792],
])('a phone in %s prints on its own paper', async (region, width, height) => {
  handset.region = region;
  await printPage('<p>Label</p>');
  expect(printAsync).toHaveBeenLastCalledWith({ html: '<p>Label</p>', width, height });
});

test('only the newest shared file stays on the phone', async () => {
  await saveFile('members.csv', new Uint8Array(1), 'text/csv');
  await saveFile('lots 2026/27.csv', new Uint8Array(1), 'text/csv');
  expect([...handset.files].filter((file) => file.endsWith('.csv'))).toEqual([
    'file:///cache/shared/lots 2026-27.csv',
  ]);
});

test('a session written just after the last was forgotten is kept', async () => {
  vault.write('session', 'old');
  vault.forget('session');
  expect(vault.read('session')).toBeNull();
  vault.write('session', 'new');
  await Promise.resolve();
  expect(vault.read('session')).toBe('new');
});

test('a Keystore that has lost its key does not stop the app from starting', () => {
  vault.write('session', 'kept');
  handset.isKeystoreBroken = true;
  expect(vault.read('session')).toBeNull();
});

test('with a Keystore that stores nothing, a user still signs in, and stays signed out afterwards', async () => {
  vault.write('session', 'old');
  handset.isKeystoreBroken = true;
  vault.write('session', 'new');
  expect(vault.read('session')).toBe('new');
  vault.forget('session');
  await Promise.resolve();
  handset.isKeystoreBroken = false;
  expect([vault.read('session'), getItem('session')]).toEqual([null, null]);
});

test('a picked file has its size and can be read twice, and no copy of it stays', async () => {
  expect(await pickFile()).toBeUndefined();
  handset.document = { name: 'members.csv', bytes: new Uint8Array([1, 2, 3]) };
  await pickFile();
  const [file, secondTap] = await Promise.all([pickFile(), pickFile()]);
  expect([file.size, secondTap]).toEqual([3, undefined]);
  expect([await file.read(), await file.read()]).toEqual([handset.document.bytes, handset.document.bytes]);
  expect([...handset.files]).toEqual([]);
});

test('a signal that only grows weaker or stronger starts no sync', () => {
  const sync = jest.fn();
  const { remove } = onConnectionChange(sync);
  for (const isReachable of [false, false, true, true, true]) reportNetwork('CELLULAR', isReachable);
  remove();
  expect(sync).toHaveBeenCalledTimes(2);
});
