import { setImmediate } from 'node:timers';
import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { Device } from '@trace/device/device';
import { readDraft } from '@trace/device/drafts';
import { commodityCommands, facilityCommands } from '@trace/domain/base/organizations/commands';
import { producerCommands } from '@trace/domain/farms/producers/commands';
import { router } from 'expo-router';
import { renderRouter } from 'expo-router/testing-library';
import { AppState } from 'react-native';
import { serverUrl } from '~/platform/server-url';
import { handset, reportFix } from '~/testing/handset';
import { offlinePhone, sqlite } from '~/testing/phone';

const press = async (text: string) => fireEvent.press(await screen.findByText(text));
const type = async (label: string, text: string) =>
  fireEvent.changeText(await screen.findByLabelText(label), text);

async function atThePlotEditor(location: typeof handset.location = 'precise') {
  handset.location = location;
  const phone = await offlinePhone();
  await phone.add(commodityCommands.create, { name: 'Cocoa', unit: 'kg' });
  const aya = await phone.add(producerCommands.create, { name: 'Aya Koné', code: '007', consent: true });
  await phone.start(`/plots/editor?producer=${aya}`);
  return phone.device.db;
}

test("the first start asks for the server's address, and checks it", async () => {
  globalThis.fetch = async (url) =>
    new Response(
      JSON.stringify(url === 'https://trace.example/auth/options' ? { delivery: 'email', demo: [] } : {}),
    );
  await renderRouter('src/app', { initialUrl: '/' });
  await type('Server address', 'other.example');
  await press('Connect');
  await screen.findByText(/^No Commodity Trace server answers there/);
  await type('Server address', 'Trace.example/lots');
  await press('Connect');
  await screen.findByLabelText('Email');
  expect(serverUrl()).toBe('https://trace.example');
});

test('a boundary is walked, and saved with a photo', async () => {
  const db = await atThePlotEditor();
  await press('Start walking');
  for (const [longitude, latitude, accuracy] of [
    [-1.6, 6.1, 4],
    [-1.599, 6.1, 4],
    [-1.5, 6.2, 40],
    [-1.599, 6.101, 4],
  ])
    await act(async () => reportFix(longitude, latitude, accuracy));
  await press('Take photo');
  await screen.findByLabelText('Remove photo');
  // The mapper walks on, and a fix comes just as the save is committed.
  const run = jest.spyOn(Device.prototype, 'run').mockImplementation(async function (...call) {
    run.mockRestore();
    const result = await this.run(...call);
    reportFix(-1.6, 6.101);
    return result;
  });
  await press('Save plot');

  await screen.findByText('Measured area');
  const plot = await db.selectFrom('plots').selectAll().executeTakeFirstOrThrow();
  expect(plot.area_ha).toBeCloseTo(0.612, 3);
  expect(await db.selectFrom('photos').select(['key', 'state']).execute()).toEqual([
    { key: plot.photo_key, state: 'pending' },
  ]);
  expect(await db.selectFrom('drafts').selectAll().execute()).toEqual([]);
});

test('with location denied, a point is typed, and must be under 4 ha', async () => {
  const db = await atThePlotEditor('refused');
  await screen.findByText('Your location is not available');
  await press('One point');
  await type('Latitude', '6,1');
  await type('Longitude', '-1.6');
  await press('Add point');
  await type('Declared area', '4');
  await press('Save plot');
  await screen.findByText(/only for a plot under 4 ha/);
  await type('Declared area', '2.5');
  await press('Save plot');
  await screen.findByText('2.50 ha');
  expect(await db.selectFrom('plots').select(['geometry', 'area_ha']).execute()).toEqual([
    { geometry: { type: 'Point', coordinates: [-1.6, 6.1] }, area_ha: 2.5 },
  ]);
});

test('an approximate location is named, and the walk can start once it is made precise', async () => {
  const listen = jest.spyOn(AppState, 'addEventListener');
  await atThePlotEditor('approximate');
  await screen.findByText('Your location is only approximate');
  expect(screen.queryByText('Start walking')).toBeNull();
  handset.location = 'precise';
  await act(async () => {
    for (const [event, listener] of listen.mock.calls.slice(-1)) if (event === 'change') listener('active');
  });
  await press('Start walking');
  await act(async () => reportFix(-5.5, 6.1));
  expect(await screen.findByLabelText('Points: 1')).toBeOnTheScreen();
});

test('location that is switched off is named', async () => {
  handset.isLocationOn = false;
  await atThePlotEditor();
  expect(await screen.findByText('Location is turned off')).toBeOnTheScreen();
});

test('with the camera denied, the code is typed', async () => {
  handset.camera = 'refused';
  const phone = await offlinePhone();
  await phone.add(facilityCommands.create, { name: 'Warehouse', kind: 'warehouse' });
  await phone.start('/lots/receive');
  await press('Scan labels');
  await screen.findByText('The camera is not available');
  await type('Lot code', 'KAV-2026-AB000001');
  await fireEvent(screen.getByLabelText('Lot code'), 'submitEditing');
  await screen.findByText(/^No transfer of this lot has arrived yet/);
  expect(
    await phone.device.db.selectFrom('outbox').select('data').where('type', '=', 'lot.receive').execute(),
  ).toMatchObject([{ data: { lot_code: 'KAV-2026-AB000001' } }]);
});

test("a dialog's question and its failure show within it, where iOS can present them", async () => {
  const phone = await offlinePhone();
  const id = await phone.add(facilityCommands.create, { name: 'Warehouse', kind: 'warehouse' });
  await phone.start(`/settings/facilities?edit=${id}`);
  await press('Archive');
  const dialog = within(screen.getByLabelText('Edit facility'));
  const question = within(await dialog.findByLabelText('Archive Warehouse?'));
  await sqlite().execute('drop table outbox', []);
  await fireEvent.press(question.getByText('Archive'));
  expect(await dialog.findByText(/^That did not work/)).toBeOnTheScreen();
});

test('a draft keeps personal fields only while there is consent, and can be discarded', async () => {
  const phone = await offlinePhone();
  const draft = async () => (
    await act(() => new Promise(setImmediate)),
    readDraft(phone.device.db, 'producer ')
  );
  await phone.start('/producers/new');
  await type('Name', 'Aya Koné');
  await type('Code', '007');
  await type('Region', 'Nawa');
  expect(await draft()).toEqual({ region: 'Nawa' });
  await press('The producer consents');
  expect(await draft()).toMatchObject({ name: 'Aya Koné' });
  await press('The producer consents');
  expect(await draft()).not.toHaveProperty('name');

  await act(async () => router.replace('/producers'));
  await act(async () => router.push('/producers/new'));
  await screen.findByDisplayValue('Nawa');
  await press('Discard draft');
  await press('Discard');
  expect(screen.queryByDisplayValue('Nawa')).toBeNull();
  expect(await draft()).toBeUndefined();
});
