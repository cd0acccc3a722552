import { input } from '@trace/domain/engine/input';
import { refuse } from '@trace/domain/engine/refusals';
import { MAX_CONSIGNMENTS, type Consignment } from '@trace/domain/goods/consignments';
import { z } from 'zod';
import { decodeText } from '../files/bytes.ts';
import { checkSize } from '../files/limits.ts';

const uri = z.string().min(1).max(500);
const quantities = z
  .array(z.object({ epcClass: uri, quantity: z.number().nullish(), uom: z.string().nullish() }))
  .default([]);
type Quantity = z.output<typeof quantities>[number];

const eventSchema = z.looseObject({
  type: z.string(),
  eventID: uri.optional(),
  eventTime: z.iso.datetime({ offset: true }),
  action: z.string().optional(),
  bizStep: z.string().optional(),
  parentID: uri.optional(),
  epcList: z.array(uri).default([]),
  childEPCs: z.array(uri).default([]),
  outputEPCList: z.array(uri).default([]),
  quantityList: quantities,
  childQuantityList: quantities,
  inputQuantityList: quantities,
  outputQuantityList: quantities,
  ilmd: z.record(z.string(), z.unknown()).default({}),
  errorDeclaration: z.unknown().optional(),
});
type Event = z.output<typeof eventSchema>;

const events = z.array(eventSchema);
const documentSchema = z.object({
  type: z.enum(['EPCISDocument', 'EPCISQueryDocument']),
  epcisBody: z.object({
    eventList: events.optional(),
    queryResults: z.object({ resultsBody: z.object({ eventList: events }) }).optional(),
  }),
});

/** Kilograms, or litres, in each of UN/ECE's units. */
const UNIT_SIZES = new Map(
  Object.entries({ KGM: 1, GRM: 0.001, TNE: 1000, LBR: 0.453_592_37, LTR: 1, MLT: 0.001, HLT: 100 }),
);

const measureOf = (uom?: string | null): 'kg' | 'l' => (/^(LTR|MLT|HLT)$/.test(uom ?? '') ? 'l' : 'kg');

/** A step may be a bare word, a URN or a web address. */
const stepOf = ({ bizStep = '' }: Event): string => bizStep.replace(/^.*(:|BizStep-)/, '');

/** Each document chooses its own prefixes. */
const valueOf = (fields: Record<string, unknown>, name: string): unknown =>
  Object.entries(fields).find(([key]) => key.replace(/^.*[:/#]/, '') === name)?.[1];

const SERIAL = /^(urn:epc:id:sgtin:\d+\.\d+)\.|^(.*\/01\/\d+(?:\/10\/[^/]+)?)\/21\//;

/** Pieces that are listed by their serial numbers, as a count of each product. */
function counted(epcs: readonly string[]): Quantity[] {
  const counts = new Map<string, number>();
  for (const epc of epcs) {
    const [, pattern, link] = SERIAL.exec(epc) ?? [];
    const product = pattern ? `${pattern.replace(':id:', ':idpat:')}.*` : link;
    if (product) counts.set(product, (counts.get(product) ?? 0) + 1);
  }
  return [...counts].map(([epcClass, quantity]) => ({ epcClass, quantity }));
}

const withSerialsCounted = (event: Event): Event => ({
  ...event,
  quantityList: [...event.quantityList, ...counted(event.epcList)],
  childQuantityList: [...event.childQuantityList, ...counted(event.childEPCs)],
  outputQuantityList: [...event.outputQuantityList, ...counted(event.outputEPCList)],
});

/** The events that stand, in the order in which they happened. One that declares an error cancels its twin. */
function standingEvents(document: unknown): Event[] {
  const { epcisBody } = documentSchema.safeParse(document).data ?? refuse('not_an_epcis_document');
  const all = epcisBody.eventList ?? epcisBody.queryResults?.resultsBody.eventList ?? [];
  const identityOf = (event: Event): string =>
    event.eventID ?? JSON.stringify({ ...event, recordTime: undefined, errorDeclaration: undefined });
  const withdrawn = new Set(all.filter(({ errorDeclaration }) => errorDeclaration).map(identityOf));
  return [...new Map(all.map((event) => [identityOf(event), event]))]
    .flatMap(([identity, event]) => (withdrawn.has(identity) ? [] : withSerialsCounted(event)))
    .sort((a, b) => Date.parse(a.eventTime) - Date.parse(b.eventTime));
}

/** A country, or null for goods of which any part is of an unknown or another one. */
const commonCountry = (countries: readonly unknown[]): string | null =>
  countries.every((country) => country === countries[0])
    ? (input.country.safeParse(countries[0]).data ?? null)
    : null;

/** What the events say of each class of goods, and which goods were last sent, received or made. */
class Reading {
  readonly #facts = new Map<string, Pick<Consignment, 'country' | 'batch' | 'best_before'>>();
  readonly #contents = new Map<string, Quantity[]>();
  /** By what travels: a class of goods, or a pallet. */
  readonly #moved = new Map<string, { event: Event; goods: Quantity[] }>();
  readonly #made = new Map<string, { event: Event; goods: Quantity[] }>();

  note(event: Event): void {
    const { parentID, action, inputQuantityList, outputQuantityList, quantityList } = event;
    if (parentID) this.#noteStacking(parentID, event);
    const made = [...outputQuantityList, ...(action === 'ADD' ? quantityList : [])];
    for (const { epcClass } of [...made, ...quantityList, ...event.childQuantityList])
      this.#noteFacts(epcClass, event);
    for (const { epcClass } of inputQuantityList)
      for (const each of [this.#moved, this.#made]) each.delete(epcClass);
    for (const goods of made) this.#made.set(goods.epcClass, { event, goods: [goods] });

    const step = stepOf(event);
    const travelling = [
      ...quantityList.map((goods) => [goods.epcClass, [goods]] as const),
      ...[...event.epcList, ...(parentID ? [parentID] : [])].map(
        (id) => [id, this.#contents.get(id) ?? []] as const,
      ),
    ];
    for (const [id, goods] of travelling) {
      if (step === 'void_shipping') this.#moved.delete(id);
      if (step === 'shipping' || step === 'receiving') this.#moved.set(id, { event, goods: [...goods] });
    }
  }

  #noteStacking(parentID: string, { action, childQuantityList: goods }: Event): void {
    const before = this.#contents.get(parentID) ?? [];
    const less = (held: Quantity): Quantity[] => {
      const taken = goods.find(({ epcClass }) => epcClass === held.epcClass);
      const quantity = taken ? (held.quantity ?? 0) - (taken.quantity ?? Infinity) : held.quantity;
      return goods.length === 0 || (taken && Number(quantity) <= 0) ? [] : [{ ...held, quantity }];
    };
    this.#contents.set(
      parentID,
      action === 'DELETE' ? before.flatMap(less) : [...(action === 'ADD' ? before : []), ...goods],
    );
  }

  #noteFacts(epcClass: string, event: Event): void {
    const { ilmd, inputQuantityList: inputs } = event;
    const origins = z.array(z.record(z.string(), z.unknown())).safeParse(valueOf(event, 'origins')).data;
    const countries =
      origins?.map((origin) => valueOf(origin, 'country')) ??
      inputs.map((each) => this.#facts.get(each.epcClass)?.country);
    const known = this.#facts.get(epcClass);
    this.#facts.set(epcClass, {
      country:
        commonCountry([valueOf(ilmd, 'countryOfOrigin')]) ??
        (countries.length > 0 ? commonCountry(countries) : (known?.country ?? null)),
      batch:
        input.code.safeParse(valueOf(ilmd, 'lotNumber') ?? known?.batch ?? batchIn(epcClass)).data ?? null,
      best_before: input.day.safeParse(valueOf(ilmd, 'bestBeforeDate') ?? known?.best_before).data ?? null,
    });
  }

  get consignments(): Consignment[] {
    return [...(this.#moved.size > 0 ? this.#moved : this.#made)].flatMap(([id, { event, goods }]) =>
      goods.map(({ epcClass: epc, quantity, uom }, index) => {
        const size = UNIT_SIZES.get(uom ?? '');
        return {
          epc,
          key: [id, new Date(event.eventTime).toISOString(), index].join(' '),
          qty: size && quantity ? Math.round(quantity * size * 1000) / 1000 : null,
          unit: size ? measureOf(uom) : null,
          pieces: uom ? null : (quantity ?? null),
          ...this.#facts.get(epc),
        };
      }),
    );
  }
}

/** The batch in a Digital Link or in an LGTIN. */
const batchIn = (epc: string): string | undefined =>
  /(?:\/01\/\d+\/10\/|:lgtin:\d+\.\d+\.)([^/?#]+)/
    .exec(epc)?.[1]
    ?.replace(/%([2-7][0-9a-f])/gi, (escape) => decodeURIComponent(escape));

/**
 * The goods that an EPCIS 2.0 document hands over: those that were last shipped or received and not used since or,
 * where nothing moved, those that were last made.
 */
export function consignmentsIn(document: unknown): Consignment[] {
  const reading = new Reading();
  for (const event of standingEvents(document)) reading.note(event);
  const { consignments } = reading;
  if (consignments.length === 0) refuse('epcis_without_goods');
  if (consignments.length > MAX_CONSIGNMENTS) refuse('field_too_many', { maximum: MAX_CONSIGNMENTS });
  return consignments;
}

export function readEpcis(bytes: Uint8Array): Consignment[] {
  checkSize(bytes.length);
  let document: unknown;
  try {
    document = JSON.parse(decodeText(bytes));
  } catch {
    refuse('not_an_epcis_document');
  }
  return consignmentsIn(document);
}
