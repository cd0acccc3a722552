import { sealCheck, shipping } from './contracts.ts';
import { soldAs } from './credits.ts';
import type { Actions, User } from './user.ts';

const isInStock = ({ state }: any) => state === 'created' || state === 'received';
const stocked = (user: User) => user.row('lots', isInStock);
const partOf = (user: User, { remaining_g }: any) =>
  (user.chance(40) ? remaining_g : 1 + user.below(remaining_g)) / 1000;

const neighboursOf = async (user: User, lot: any) =>
  user.all(
    'lots',
    (other) =>
      other.id === lot.id || (isInStock(other) && other.facility_id === lot.facility_id && user.chance(35)),
  );

async function inputsAt(user: User, facility_id?: string) {
  const lot = await user.row(
    'lots',
    (each) => isInStock(each) && (!facility_id || each.facility_id === facility_id),
  );
  const inputs = (await neighboursOf(user, lot)).map((each) => ({
    lot_id: each.id,
    qty: partOf(user, each),
  }));
  return { facility_id: lot.facility_id, inputs };
}

async function outputsOf(user: User, grams: number) {
  const commodity_id = await user.idOf('commodities');
  const count = user.pick([1, 1, 2]);
  return Array.from({ length: count }, (_, index) => ({
    lot_id: user.id(),
    commodity_id,
    qty: (1 + user.below(grams / count)) / 1000,
    by_product: index > 0,
  }));
}

/** All or part of a lot, whose label then travels to `to_org_id`. */
function portion(user: User, lot: any, to_org_id?: string, facility_id?: string) {
  const part = user.maybe(60, { qty: partOf(user, lot), new_lot_id: user.id() });
  const label = { lot_id: part?.new_lot_id ?? lot.id, kg: part?.qty ?? lot.remaining_g / 1000 };
  if (to_org_id) user.labels.push({ ...label, from_org_id: user.org_id, to_org_id, facility_id });
  return { lot_id: lot.id, from_facility: user.maybe(70, lot.facility_id), ...part };
}

const elsewhere = (user: User, lot: any) => user.idOf('facilities', ({ id }) => id !== lot.facility_id);
const openProcess = (user: User) => user.row('processes', ({ state }) => state === 'open');

export const LOT_ACTIONS: Actions = {
  'purchase.record': [
    14,
    async (user) => {
      const [producer_id, kg] = [await (user.chance(15) ? user.anyIdOf : user.idOf)('producers'), user.kg()];
      const plot = user.maybe(
        40,
        user.pick(await user.all('plots', (each) => each.producer_id === producer_id)),
      );
      const gross_kg = (Math.round(kg * 1000) + 500) / 1000;
      return {
        id: user.id(),
        lot_id: user.id(),
        facility_id: await user.idOf('facilities'),
        commodity_id: await user.idOf('commodities'),
        producer_id,
        ...(plot && { plot_id: plot.id, commodity_id: plot.commodity_id }),
        gross_kg: kg,
        net_kg: kg,
        ...user.pick([
          {},
          {},
          {},
          { gross_kg, weighing: { bags: [{ gross_kg }], tare_kg: 0.5 } },
          { unit_symbol: 'lb', unit_kg: 0.5 },
        ]),
        ...user.pick([
          { price_per_kg: `${1 + user.below(3000)}`, currency: 'XOF' },
          { price_per_kg: `2.${100 + user.below(900)}`, currency: 'EUR' },
        ]),
        paid: user.chance(40),
        repayment: user.maybe(10, '1'),
        date: user.maybe(20, user.day(-user.below(5))),
        receipt_no: user.maybe(10, `R${user.below(4)}`),
      };
    },
  ],
  'lot.intake': [
    3,
    async (user) => {
      const standard_id = user.pick(await user.all('standards', ({ state }) => state !== 'draft'))?.id;
      const validity = { valid_from: user.day(-500), valid_until: user.day(500) };
      return {
        lot_id: user.id(),
        facility_id: await user.idOf('facilities'),
        commodity_id: await user.idOf('commodities'),
        qty: user.kg(),
        supplier: 'Market',
        certificate:
          standard_id && user.maybe(50, { standard_id, number: '1', body: 'Certifier', ...validity }),
      };
    },
  ],
  'lot.transform': [
    10,
    async (user) => {
      const drawn = await inputsAt(user);
      const grams = drawn.inputs.reduce((total, { qty }) => total + Math.round(qty * 1000), 0);
      const process_type_id = user.maybe(20, user.pick(await user.all('process_types'))?.id);
      return { ...drawn, process_type_id, outputs: await outputsOf(user, grams) };
    },
  ],
  'lot.transfer': [
    5,
    async (user) => {
      const lot = await stocked(user);
      const to_facility = await elsewhere(user, lot);
      return { ...portion(user, lot, user.org_id, to_facility), to_facility };
    },
  ],
  'lot.dispatch': [
    5,
    async (user) => {
      const to_org_id = user.maybe(85, user.otherOrg());
      const lot = await stocked(user);
      const part: any = portion(user, lot, to_org_id);
      return {
        ...part,
        sold_as: await soldAs(user, part.qty ?? lot.remaining_g / 1000),
        to_org_id,
        ...(await shipping(user, to_org_id)),
      };
    },
  ],
  'delivery.dispatch': [
    2,
    async (user) => {
      const to_org_id = user.otherOrg();
      const lots = await neighboursOf(user, await stocked(user));
      return {
        id: user.id(),
        to_org_id,
        ...(await shipping(user, to_org_id)),
        lots: lots.map((lot) => portion(user, lot, to_org_id)),
      };
    },
  ],
  'lot.receive': [
    16,
    async (user) => {
      const label = user.one(user.labels.filter(({ to_org_id }) => to_org_id === user.org_id));
      if (user.chance(75)) user.labels.splice(user.labels.indexOf(label), 1);
      return {
        lot_id: label.lot_id,
        facility_id: user.maybe(90, label.facility_id) ?? (await user.idOf('facilities')),
        qty: user.maybe(85, Math.ceil(label.kg * user.pick([1000, 970, 1020])) / 1000),
        commodity_id: await user.idOf('commodities'),
        ...user.maybe(30, sealCheck(user)),
        new_lot_id: user.maybe(label.from_org_id === user.org_id ? 50 : 100, user.id()),
      };
    },
  ],
  'lot.close_day': [
    2,
    async (user) => {
      const lot = await stocked(user);
      const gathered = (await neighboursOf(user, lot)).filter(
        (each) => each.commodity_id === lot.commodity_id,
      );
      const [lot_id, to_facility] = [user.id(), user.maybe(60, await elsewhere(user, lot))];
      const kg = gathered.reduce((total, { remaining_g }) => total + remaining_g, 0) / 1000;
      if (to_facility)
        user.labels.push({
          lot_id,
          kg,
          from_org_id: user.org_id,
          to_org_id: user.org_id,
          facility_id: to_facility,
        });
      return {
        facility_id: lot.facility_id,
        to_facility,
        loads: [{ lot_id, lot_ids: gathered.map(({ id }) => id) }],
      };
    },
  ],
  'lot.measure': [1, async (user) => ({ lot_id: (await stocked(user)).id, bags: 1 + user.below(9) })],
  'lot.write_off': [
    2,
    async (user) => {
      const lot = await stocked(user);
      return { lot_id: lot.id, qty: partOf(user, lot), reason: 'Mould' };
    },
  ],
  'lot.cancel': [
    2,
    async ({ idOf, reason }) => ({
      lot_id: await idOf('lots', ({ state }) => state === 'in_transit' || state === 'dispatched'),
      reason,
    }),
  ],
  'lot.reverse': [
    2,
    async ({ idOf, reason }) => ({
      lot_id: await idOf(
        'lots',
        ({ made_by, state }) => ['transform', 'intake'].includes(made_by) && state === 'created',
      ),
      reason,
    }),
  ],
  'shipment.refuse': [
    4,
    async ({ idOf, reason }) => ({
      id: await idOf('shipments', ({ direction, state }) => direction === 'in' && state === 'sent'),
      reason,
    }),
  ],
  'shipment.disclose': [
    1,
    async ({ idOf, pick }) => ({
      id: await idOf('shipments', ({ direction }) => direction === 'out'),
      disclose: pick(['plots', 'producers']),
    }),
  ],
  'process.open': [
    2,
    async (user) => ({
      id: user.id(),
      process_type_id: await user.idOf('process_types'),
      ...(await inputsAt(user)),
    }),
  ],
  'process.feed': [
    2,
    async (user) => {
      const { id, facility_id } = await openProcess(user);
      return { id, inputs: (await inputsAt(user, facility_id)).inputs };
    },
  ],
  'process.close': [
    2,
    async (user) => {
      const { id, input_g } = await openProcess(user);
      return { id, outputs: await outputsOf(user, input_g) };
    },
  ],
  'process.cancel': [1, async (user) => ({ id: (await openProcess(user)).id, reason: user.reason })],
  'lot.note_relabelled': [1, async ({ idOf }) => ({ lot_ids: [await idOf('claim_changes')] })],
  'recall.note_buyers_told': [1, async ({ idOf }) => ({ recall_id: await idOf('recalls') })],
  'recall.issue': [
    3,
    async ({ id, idOf, pick, reason }) => {
      const source = pick(['lot', 'lot', 'producer', 'plot']);
      return { id: id(), [`${source}_id`]: await idOf(`${source}s`), reason, notice: 'Hold it' };
    },
  ],
  'recall.release': [
    3,
    async ({ row, reason }) => {
      const { id, hold_ids } = await row('lots', (lot) => lot.hold_ids.length > 0);
      return { recall_id: hold_ids[0], lot_ids: [id], reason };
    },
  ],
};
