import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { commandOfType } from '@trace/domain/modules';
import { offlinePhone } from '~/testing/phone';

const newId = () => crypto.randomUUID();
const geometry = { type: 'Point', coordinates: [-6.5, 5.4] };

test.each([
  [
    'lot.intake',
    ({ facility_id, commodity_id }) => ({
      lot_id: newId(),
      facility_id,
      commodity_id,
      qty: 50,
      supplier: 'Market',
      plots: [{ ref: 'A', country: 'CI', geometry, area_ha: 1 }],
    }),
    ['Supplier', 'Market', 'Bazaar', { supplier: 'Bazaar' }],
  ],
  [
    'commodity.update',
    ({ commodity_id }) => ({ id: commodity_id, base_version: 1, merge: true, grades: ['A'] }),
    ['Name', 'Cocoa', 'Cacao', { name: 'Cacao' }],
  ],
  [
    'user.create',
    ({ facility_id }) => ({
      id: newId(),
      name: 'Yao',
      roles: ['field_officer'],
      facility_ids: [facility_id],
    }),
    ['Name', 'Yao', 'Yaw', { name: 'Yaw' }],
  ],
])(
  'a refused %s is sent again with what was typed, and the rest as it was',
  async (type, dataOf, [label, shown, typed, fixed]) => {
    const { add, device, start } = await offlinePhone();
    const facility_id = await add(commandOfType('facility.create'), { name: 'Depot', kind: 'warehouse' });
    const commodity_id = await add(commandOfType('commodity.create'), { name: 'Cocoa', unit: 'kg' });
    const { data } = await device.run(commandOfType(type), dataOf({ facility_id, commodity_id }));
    await device.db
      .updateTable('outbox')
      .set({ state: 'refused', code: 'role_not_allowed' })
      .where('type', '=', type)
      .execute();

    await start('/sync');
    await fireEvent.press(await screen.findByText('Correct and send again'));
    expect(await screen.findByLabelText(label)).toHaveDisplayValue(shown);
    await fireEvent.changeText(screen.getByLabelText(label), typed);
    await fireEvent.press(screen.getByText('Send again'));
    const entry = () =>
      device.db.selectFrom('outbox').selectAll().where('type', '=', type).executeTakeFirst();
    await waitFor(() => expect(screen.queryByText('Send again')).toBeNull());
    expect(await entry()).toEqual(expect.objectContaining({ state: 'queued', data: { ...data, ...fixed } }));
  },
);
