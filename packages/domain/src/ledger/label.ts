import { GS1_BATCH, gs1Day, isSscc } from '../values/gs1.ts';
import type { Packed } from './pieces.ts';

/** What a lot's QR holds. The id is random, so public pages cannot be found by counting. */
export const publicPageUrl = (publicUrl: string, lotId: string): string => `${publicUrl}/t/${lotId}`;

interface Labelled extends Partial<Packed> {
  id: string;
  code: string;
  gtin?: string | null;
}

function digitalLink(publicUrl: string, lot: Labelled): string | undefined {
  const [gtin, batch] = [lot.pack?.gtin ?? lot.gtin, lot.batch ?? lot.code];
  return gtin && GS1_BATCH.test(batch)
    ? `${publicUrl}/01/${gtin.padStart(14, '0')}/10/${encodeURIComponent(batch)}`
    : undefined;
}

/** What names a lot to other systems: the GS1 Digital Link of a product's lot, or else its public page. */
export const lotUri = (publicUrl: string, lot: Labelled): string =>
  digitalLink(publicUrl, lot) ?? publicPageUrl(publicUrl, lot.id);

/** What its label holds. Lot codes can be counted through, so a Digital Link opens only with the lot's id. */
export function lotUrl(publicUrl: string, lot: Labelled): string {
  const link = digitalLink(publicUrl, lot);
  const dated = lot.best_before ? `15=${gs1Day(lot.best_before)}&` : '';
  return link ? `${link}?${dated}lot=${lot.id}` : publicPageUrl(publicUrl, lot.id);
}

/** A pallet's SSCC, as a scanner reads it from a GS1-128 barcode or as it is printed under one. */
const PALLET = /^(?:\]C1)?\(?00\)? ?(\d{18})$/;
const DIGITAL_LINK = /\/01\/\d{14}\/10\/((?:[^/?#%]|%[2-7][0-9a-f])+)/i;
const LOT_ID = /(?:^|\/t\/|[?&]lot=)([0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12})(?:[/?#&]|$)/i;

/** Reads what a scanner or a person entered: a label's address, a bare id, or a lot code. */
export function readLabel(
  text: string,
): { lot_id: string; lot_code?: undefined } | { lot_id?: undefined; lot_code: string } {
  const id = LOT_ID.exec(text.trim())?.[1];
  const batch = DIGITAL_LINK.exec(text.trim())?.[1];
  const sscc = PALLET.exec(text.trim())?.[1];
  if (sscc && isSscc(sscc)) return { lot_code: sscc };
  const code = batch ? decodeURIComponent(batch) : text.trim();
  return id ? { lot_id: id.toLowerCase() } : { lot_code: code.toUpperCase() };
}

/** No 0, 1, I, L, O or U: nothing that a worn label or a hurried reader confuses. */
export const PREFIX_ALPHABET = '23456789ABCDEFGHJKMNPQRSTVWXYZ';

/** The server's own prefix, for lots that come without a code. Nobody else may use it, so it needs no look-up. */
export const SERVER_PREFIX = 'ZZ';

export const isServerCode = (orgCode: string, code: string): boolean =>
  new RegExp(`^${orgCode}-\\d{4}-${SERVER_PREFIX}\\d+$`).test(code);

export const lotSerial = (prefix: string, count: number): string => prefix + String(count).padStart(6, '0');
