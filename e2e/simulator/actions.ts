import type { Phone, World } from './world.ts';

/** A lot that has been sent, as its label tells whoever scans it. */
export interface Label {
  lot_id: string;
  orgId: string;
  facility_id: string;
  kg: number;
}

/** What the phone's user does next, going by what their own device shows. Every quantity is spelled out, for the model. */
export async function nextAction(
  { dice, orgs }: World,
  { device: { db }, org }: Phone,
  labels: Label[],
): Promise<[string, any] | undefined> {
  const producer = dice.pick(
    await db.selectFrom('producers').selectAll().where('deleted_at', 'is', null).orderBy('id').execute(),
  );
  const stock = await db
    .selectFrom('lots')
    .selectAll()
    .where('state', 'in', ['created', 'received'])
    .orderBy('id')
    .execute();
  const lot = dice.pick(stock);
  const facility_id = dice.pick(org.facilities);
  const commodity_id = org.commodity;
  const partOf = ({ remaining_g }: typeof lot) =>
    (dice.chance(40) ? remaining_g : 1 + dice.below(remaining_g)) / 1000;

  function send(type: string, to: object, orgId: string, destination: string): [string, any] {
    const portion = {
      lot_id: lot.id,
      from_facility: lot.facility_id,
      qty: partOf(lot),
      new_lot_id: dice.id(),
    };
    labels.push({ lot_id: portion.new_lot_id, orgId, facility_id: destination, kg: portion.qty });
    return [type, { ...portion, ...to }];
  }

  function purchase(): [string, any] {
    const kg = (1 + dice.below(200_000)) / 1000;
    return [
      'purchase.record',
      {
        id: dice.id(),
        lot_id: dice.id(),
        facility_id,
        commodity_id,
        producer_id: producer.id,
        gross_kg: kg,
        net_kg: kg,
        price_per_kg: `${1 + dice.below(3000)}`,
        currency: 'XOF',
      },
    ];
  }

  function transform(): [string, any] {
    const inputs = stock
      .filter((each) => each === lot || (each.facility_id === lot.facility_id && dice.chance(50)))
      .map((each) => ({ lot_id: each.id, qty: partOf(each) }));
    const grams = Math.round(inputs.reduce((total, { qty }) => total + qty * 1000, 0));
    return [
      'lot.transform',
      {
        facility_id: lot.facility_id,
        inputs,
        outputs: [{ lot_id: dice.id(), commodity_id, qty: (1 + dice.below(grams)) / 1000 }],
      },
    ];
  }

  function receive(): [string, any] | undefined {
    const label = dice.pick(labels.filter(({ orgId }) => orgId === org.id));
    const qty = label && Math.ceil(label.kg * dice.pick([1000, 1000, 970, 1020])) / 1000;
    return (
      label && [
        'lot.receive',
        {
          lot_id: label.lot_id,
          facility_id: dice.chance(90) ? label.facility_id : facility_id,
          qty,
          commodity_id,
          new_lot_id: dice.id(),
        },
      ]
    );
  }

  const buyer = dice.pick(orgs.filter((other) => other !== org));
  const elsewhere = org.facilities.find((id) => id !== lot?.facility_id)!;
  const choices: [weight: number, act: () => [string, any] | undefined][] = [
    [6, () => producer && purchase()],
    [1, () => ['producer.create', { id: dice.id(), code: `${dice.below(6)}`, name: 'New', consent: true }]],
    [
      2,
      () =>
        producer && [
          'producer.update',
          { id: producer.id, base_version: producer.version, village: `Village ${dice.below(99)}` },
        ],
    ],
    [1, () => producer && ['producer.archive', { id: producer.id }]],
    [
      3,
      () =>
        producer && [
          'producer.set_status',
          {
            producer_id: producer.id,
            status: dice.pick(['compliant', 'compliant', 'compliant', 'suspended']),
            reason: 'Visit',
          },
        ],
    ],
    [
      1,
      () => [
        'lot.intake',
        { lot_id: dice.id(), facility_id, commodity_id, qty: 1 + dice.below(50), supplier: 'Market' },
      ],
    ],
    [5, () => lot && transform()],
    [2, () => lot && send('lot.transfer', { to_facility: elsewhere }, org.id, elsewhere)],
    [2, () => lot && send('lot.dispatch', { to_org_id: buyer.id }, buyer.id, buyer.facilities[0])],
    [5, receive],
    [1, () => lot && ['lot.write_off', { lot_id: lot.id, qty: partOf(lot), reason: 'Mould' }]],
  ];
  return dice.pick(choices.flatMap(([weight, act]) => Array<typeof act>(weight).fill(act)))();
}
