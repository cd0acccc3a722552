import { lotUri, publicPageUrl } from '@trace/domain/ledger/label';
import type { Origin } from '@trace/domain/ledger/origins';
import { casesIn, piecesIn, type Packed } from '@trace/domain/ledger/pieces';
import type { Lot, LotEvent } from '@trace/domain/ledger/records';
import { toKg } from '@trace/domain/values/quantity';

export interface HistoryLot extends Pick<
  Lot,
  'id' | 'code' | 'qty_g' | 'unit' | 'made_by' | 'made_at' | 'facility_id' | 'sources' | keyof Packed
> {
  gtin: string | null;
  country?: string | null;
  /** An intake whose plots or certificate rest on its supplier's word. */
  is_declared: boolean;
}

type HistoryEvent = Pick<
  LotEvent,
  'id' | 'lot_id' | 'kind' | 'at' | 'qty_g' | 'from_facility' | 'to_facility' | 'to_org_id'
>;

/** An organization's own part of a lot's past. Of what lies beyond its suppliers it holds only `origins`. */
export interface History {
  publicUrl: string;
  orgId: string;
  /** Each after those that went into it, and so the lot itself last. */
  lots: HistoryLot[];
  /** Each lot's in their order. */
  events: HistoryEvent[];
  /** The deliveries by which partners' goods came, by the id of the lot that each became. */
  deliveries: Map<
    string,
    Pick<Lot, 'qty_g' | 'unit'> & { lot_id: string; partner_org_id: string; at: string }
  >;
  origins: Origin[];
}

const CONTEXT = 'https://ref.gs1.org/standards/epcis/2.0.0/epcis-context.jsonld';
const GS1_RESOLVER = 'https://id.gs1.org';

const STEPS: Partial<Record<LotEvent['kind'], { bizStep: string; disposition?: string; action?: string }>> = {
  transfer: { bizStep: 'shipping', disposition: 'in_transit' },
  dispatch: { bizStep: 'shipping', disposition: 'in_transit' },
  receive: { bizStep: 'receiving', disposition: 'in_progress' },
  cancel: { bizStep: 'void_shipping', disposition: 'in_progress' },
  measure: { bizStep: 'inspecting' },
  write_off: { bizStep: 'decommissioning', action: 'DELETE' },
};

export function writeEpcis({ publicUrl, orgId, lots, events, deliveries, origins }: History): object {
  const byId = new Map(lots.map((lot) => [lot.id, lot]));
  const eventsOf = new Map(lots.map(({ id }) => [id, [] as HistoryEvent[]]));
  for (const event of events) eventsOf.get(event.lot_id)?.push(event);

  const when = (eventTime: string): object => ({ eventTime, eventTimeZoneOffset: '+00:00' });
  const place = (id: string): string => `${publicUrl}/api/facilities/${id}`;
  const party = (id: string): string => `${publicUrl}/organizations/${id}`;
  const amount = (epcClass: string, grams: number, unit: Lot['unit']): object => ({
    epcClass,
    quantity: toKg(grams),
    uom: unit === 'l' ? 'LTR' : 'KGM',
  });
  // A quantity without a unit is a count.
  const of = (lot: HistoryLot, grams: number): object =>
    lot.pack
      ? { epcClass: lotUri(publicUrl, lot), quantity: piecesIn(lot.pack, grams) }
      : amount(lotUri(publicUrl, lot), grams, lot.unit);
  const palletOf = (lot?: HistoryLot): string | undefined =>
    lot?.pack?.sscc && `${GS1_RESOLVER}/00/${lot.pack.sscc}`;

  /** The goods of a pallet: in cases where those have a GTIN and are all full, and else in pieces. */
  function stacked(lot: HistoryLot, grams: number): object[] {
    const { pack } = lot;
    if (!pack?.case_gtin || casesIn(pack, grams).loose > 0) return [of(lot, grams)];
    const epcClass = lotUri(publicUrl, { ...lot, pack: { ...pack, gtin: pack.case_gtin } });
    return [{ epcClass, quantity: casesIn(pack, grams).cases }];
  }

  /** What an event is about: a whole pallet goes by its SSCC. */
  function goodsOf(lot: HistoryLot, grams: number): object {
    const pallet = palletOf(lot);
    return pallet && grams === lot.qty_g ? { epcList: [pallet] } : { quantityList: [of(lot, grams)] };
  }

  /** Taking packed goods off a pallet, and stacking them on one. */
  function restacking(lot: HistoryLot, here: object): object[] {
    const [from, onto] = [palletOf(byId.get(lot.sources[0]?.lot_id ?? '')), palletOf(lot)];
    const event = { type: 'AggregationEvent', ...here, childQuantityList: stacked(lot, lot.qty_g) };
    return [
      ...(from ? [{ ...event, parentID: from, action: 'DELETE', bizStep: 'unpacking' }] : []),
      ...(onto ? [{ ...event, parentID: onto, action: 'ADD', bizStep: 'packing' }] : []),
    ];
  }

  function making(lot: HistoryLot): object[] {
    const firstMove = eventsOf.get(lot.id)?.find(({ kind }) => kind === 'transfer');
    const here = {
      ...when(lot.made_at),
      bizLocation: { id: place(firstMove?.from_facility ?? lot.facility_id) },
    };
    const facts = {
      'trace:lotCode': lot.code,
      'trace:supplierDeclared': lot.is_declared || undefined,
      'trace:origins':
        lot === lots.at(-1)
          ? origins.map(
              ({ share, country, region, producer_name, supplier_declared, supplier_certified }) => ({
                'trace:share': share,
                'trace:country': country ?? undefined,
                'trace:region': region ?? undefined,
                'trace:producer': producer_name,
                'trace:supplierDeclared': supplier_declared ?? supplier_certified,
              }),
            )
          : undefined,
    };
    if (lot.sources.length === 0) {
      const bizStep = lot.made_by === 'purchase' ? 'commissioning' : 'receiving';
      const ilmd = lot.country ? { 'cbvmda:countryOfOrigin': lot.country } : undefined;
      const quantityList = [of(lot, lot.qty_g)];
      return [{ type: 'ObjectEvent', ...here, action: 'ADD', bizStep, quantityList, ilmd, ...facts }];
    }
    // With a GTIN, all parts of a batch have one name, so splitting or selling them makes nothing new.
    const keepsName = Boolean(lot.pack?.gtin);
    const ilmd = lot.batch
      ? { 'cbvmda:lotNumber': lot.batch, 'cbvmda:bestBeforeDate': lot.best_before ?? undefined }
      : undefined;
    const made = {
      type: 'TransformationEvent',
      ...here,
      outputQuantityList: [of(lot, lot.qty_g)],
      ilmd,
      ...facts,
    };
    const restacked = lot.made_by === 'split' ? restacking(lot, { ...here, ...facts }) : [];
    if (keepsName && lot.made_by === 'split')
      return restacked.length > 0
        ? restacked
        : [
            {
              type: 'ObjectEvent',
              ...here,
              action: 'OBSERVE',
              bizStep: 'picking',
              ...goodsOf(lot, lot.qty_g),
              ...facts,
            },
          ];
    const delivery = deliveries.get(lot.id);
    if (!delivery) {
      const inputQuantityList = lot.sources.map(({ lot_id, mass_g }) => {
        const source = byId.get(lot_id);
        return amount(source ? lotUri(publicUrl, source) : publicPageUrl(publicUrl, lot_id), mass_g, 'kg');
      });
      return [
        {
          ...made,
          inputQuantityList,
          bizStep: lot.made_by === 'transform' ? 'commissioning' : 'repackaging',
        },
        ...restacked,
      ];
    }
    const sold = [amount(publicPageUrl(publicUrl, delivery.lot_id), delivery.qty_g, delivery.unit)];
    const sale = {
      type: 'ObjectEvent',
      action: 'OBSERVE',
      ...(keepsName ? goodsOf(lot, lot.qty_g) : { quantityList: sold }),
      sourceList: [{ type: 'owning_party', source: party(delivery.partner_org_id) }],
      destinationList: [{ type: 'owning_party', destination: party(orgId) }],
    };
    const [sent, received] = [
      { ...sale, ...when(delivery.at), ...STEPS.dispatch },
      { ...sale, ...here, ...STEPS.receive },
    ];
    const parentID = palletOf(lot);
    const content = {
      type: 'AggregationEvent',
      ...here,
      action: 'OBSERVE',
      ...STEPS.receive,
      parentID,
      childQuantityList: stacked(lot, lot.qty_g),
    };
    return keepsName
      ? [sent, { ...received, ...facts }, ...(parentID ? [content] : [])]
      : [sent, received, { ...made, inputQuantityList: sold, bizStep: 'repackaging' }];
  }

  function handling(lot: HistoryLot): object[] {
    return (eventsOf.get(lot.id) ?? []).flatMap((event) => {
      const { id, kind, at, qty_g, from_facility, to_facility, to_org_id } = event;
      const isArrivalFromPartner = kind === 'receive' && !from_facility;
      if (!STEPS[kind] || isArrivalFromPartner) return [];
      const seenAt = kind === 'receive' ? to_facility : from_facility;
      const destination = to_org_id
        ? { type: 'owning_party', destination: party(to_org_id) }
        : kind === 'transfer' && to_facility && { type: 'location', destination: place(to_facility) };
      return {
        type: 'ObjectEvent',
        eventID: `urn:uuid:${id}`,
        ...when(at),
        action: 'OBSERVE',
        ...STEPS[kind],
        ...(kind === 'write_off' ? { quantityList: [of(lot, qty_g)] } : goodsOf(lot, qty_g)),
        readPoint: seenAt ? { id: place(seenAt) } : undefined,
        destinationList: destination ? [destination] : undefined,
      };
    });
  }

  return {
    '@context': [CONTEXT, { trace: `${publicUrl}/epcis/` }],
    type: 'EPCISDocument',
    schemaVersion: '2.0',
    creationDate: new Date().toISOString(),
    epcisBody: { eventList: lots.flatMap((lot) => [...making(lot), ...handling(lot)]) },
  };
}
