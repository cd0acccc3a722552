import { msg } from '@trace/domain/values/text';
import { COMMODITY_NAMES, PRODUCER_CODE_NAMES } from '../plots/read-plots.ts';
import type { Field } from '../sheets/sheet.ts';

export const PURCHASE_FIELDS: readonly Field[] = [
  {
    key: 'receipt_no',
    label: msg('Receipt no'),
    names:
      'receipt,receipt number,reçu,n° reçu,no reçu,numéro reçu,recibo,n° recibo,no recibo,número recibo,n.º recibo,ticket',
  },
  { key: 'date', label: msg('Date'), names: 'purchase date,date achat,fecha,fecha compra' },
  {
    key: 'producer_code',
    label: msg('Producer code'),
    names: `${PRODUCER_CODE_NAMES},code,código,producer,farmer,producteur,planteur,productor`,
  },
  { key: 'plot', label: msg('Plot id'), names: 'plot,parcelle,code parcelle,id parcelle,parcela,id parcela' },
  { key: 'commodity', label: msg('Commodity'), names: COMMODITY_NAMES },
  {
    key: 'facility',
    label: msg('Facility'),
    names:
      'collection point,buying station,site,magasin,point de collecte,centro de acopio,bodega,instalación',
  },
  {
    key: 'gross_kg',
    label: msg('Gross kg'),
    names: 'gross,gross weight,gross weight kg,poids brut,brut,peso bruto,bruto,kg brut,kg brutos',
    pattern: /^(peso)?bruto(qq|quintales|lbs?|libras|arrobas|cargas)$/,
  },
  {
    key: 'net_kg',
    label: msg('Net kg'),
    names:
      'net,net weight,net weight kg,poids net,poids net kg,peso neto,peso neto kg,neto,kg net,kg netos,weight,weight kg,kg,kilos,quantity,qty,poids,quantité,peso,cantidad,quintales,qq,libras,arrobas,cargas',
    pattern: /^(pesoneto|neto|peso|cantidad)(qq|quintales|lbs?|libras|arrobas|cargas)$/,
  },
  { key: 'unit', label: msg('Weight unit'), names: 'unit,unité,unidad' },
  {
    key: 'price_per_kg',
    label: msg('Price per kg'),
    names:
      'price kg,unit price,price,prix par kg,prix kg,prix au kg,prix unitaire,prix,precio por kg,precio kg,precio unitario,precio',
    pattern:
      /^(price|prix|precio)(achat|compra)?(per|par|por|au)?(kg|kilo|qq|quintal|lb|libra|arroba|carga|sac|bag)/,
  },
  { key: 'local_unit', label: msg('Local unit'), names: 'unité locale,unidad local' },
  { key: 'unit_kg', label: msg('Kg in the local unit'), names: 'kg unité locale,kg unidad local' },
  { key: 'currency', label: msg('Currency'), names: 'devise,monnaie,moneda' },
  { key: 'grade', label: msg('Grade'), names: 'quality,qualité,calidad' },
  { key: 'paid', label: msg('Paid'), names: 'payé,pagado' },
  { key: 'lot_code', label: msg('Lot code'), names: 'code lot,código lote' },
];
