import { newId, type Client } from './client.ts';

export const SQUARE = {
  type: 'Polygon',
  coordinates: [
    [
      [-1.6, 6.1],
      [-1.599, 6.1],
      [-1.599, 6.101],
      [-1.6, 6.101],
      [-1.6, 6.1],
    ],
  ],
};

/** Gives an organization three facilities and a commodity, and short ways to trade with them. A second set needs a `suffix`. */
export async function furnish(api: Client, suffix = '') {
  const point = await api.create('facility', { name: `Village scale${suffix}`, kind: 'collection_point' });
  const warehouseX = await api.create('facility', { name: `Warehouse X${suffix}`, kind: 'warehouse' });
  const warehouseY = await api.create('facility', { name: `Warehouse Y${suffix}`, kind: 'warehouse' });
  const cocoa = await api.create('commodity', { name: `Cocoa${suffix}`, unit: 'kg' });
  let producers = 0;

  async function addProducer(name: string, status?: string, fields: object = {}) {
    const id = await api.create('producer', {
      code: `P-${++producers}`,
      name,
      village: 'Touadji',
      region: 'Nawa',
      consent: true,
      ...fields,
    });
    if (status) await api.apply('producer.set_status', { producer_id: id, status, reason: 'Farm visit' });
    return id;
  }

  const purchase = (producer_id: string, kg: number, fields: object = {}) => ({
    id: newId(),
    lot_id: newId(),
    facility_id: point,
    producer_id,
    commodity_id: cocoa,
    gross_kg: kg,
    net_kg: kg,
    price_per_kg: '1800',
    currency: 'XOF',
    ...fields,
  });

  const transform = (inputs: [string, number][], outputs: number[], facility_id = point) => ({
    facility_id,
    inputs: inputs.map(([lot_id, qty]) => ({ lot_id, qty })),
    outputs: outputs.map((qty) => ({ lot_id: newId(), commodity_id: cocoa, qty })),
  });

  const buy = async (producer_id: string, kg: number, fields?: object) =>
    (await api.apply('purchase.record', purchase(producer_id, kg, fields))).lot_id;
  const blend = async (inputs: [string, number][], kg: number, facility?: string) =>
    (await api.apply('lot.transform', transform(inputs, [kg], facility))).outputs[0].lot_id;
  const lot = (id: string) => api.get(`/api/lots/${id}`);

  return { api, point, warehouseX, warehouseY, cocoa, addProducer, purchase, transform, buy, blend, lot };
}

export type Cooperative = Awaited<ReturnType<typeof furnish>>;

export async function makePartners(one: Client, other: Client) {
  await one.apply('partner.add', { org_id: other.orgId });
  await other.apply('partner.add', { org_id: one.orgId });
}

/** A new producer with one plot, and a purchase from them. */
export async function farm(coop: Cooperative, name: string, geometry: object, kg = 100) {
  const producer_id = await coop.addProducer(name);
  const plot_id = await coop.api.create('plot', { producer_id, commodity_id: coop.cocoa, geometry });
  return { producer_id, plot_id, lot_id: await coop.buy(producer_id, kg) };
}

/** Gives the lot as the buyer has received it. */
export async function sell(
  seller: Cooperative,
  buyer: Cooperative,
  lot_id: string,
  terms = {},
  receipt = {},
) {
  await seller.api.apply('lot.dispatch', { lot_id, to_org_id: buyer.api.orgId, ...terms });
  return (
    await buyer.api.apply('lot.receive', {
      lot_id,
      facility_id: buyer.point,
      new_lot_id: newId(),
      ...receipt,
    })
  ).new_lot_id;
}
