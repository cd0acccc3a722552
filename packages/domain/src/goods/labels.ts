import { casesIn, type Packed } from '../ledger/pieces.ts';
import { gs1Day, type Element } from '../values/gs1.ts';

const dated = ({ best_before }: Packed): Element[] => (best_before ? [['15', gs1Day(best_before)]] : []);
const batched = ({ batch }: Packed): Element[] => (batch ? [['10', batch]] : []);

/** GS1 lets a count of pieces stand only beside an SSCC, so a case without a GTIN has no barcode. */
export function caseBarcodes(goods: Packed): Element[][] {
  const case_gtin = goods.pack?.case_gtin;
  return case_gtin ? [[['01', case_gtin.padStart(14, '0')], ...dated(goods), ...batched(goods)]] : [];
}

/** The barcodes of a logistic label, from the top: what is on the pallet, its batch, and lowest its SSCC. */
export function palletBarcodes(goods: Packed, qty_g: number): Element[][] {
  const { pack } = goods;
  if (!pack?.sscc) return [];
  const { cases, loose } = casesIn(pack, qty_g);
  const [gtin, count] =
    pack.case_gtin && loose === 0
      ? [pack.case_gtin, cases]
      : [pack.gtin, cases * (pack.per_case ?? 0) + loose];
  const content: Element[][] = gtin
    ? [[['02', gtin.padStart(14, '0')], ...dated(goods), ['37', String(count)]], batched(goods)]
    : [];
  return [...content, [['00', pack.sscc]]];
}
