import { expect, test } from 'vitest';
import { guessColumns } from '../sheets/sheet.ts';
import { NOTHING_HELD } from './importer.ts';
import { purchaseImporter } from './purchases.ts';

test.each([
  ['Prix/kg (FCFA)', 'Poids (kg)'],
  ['Prix / kg FCFA', 'Quantité (Kg)'],
  ['Precio por kilo', 'Peso neto (kg)'],
  ['Price/kg', 'weighing/net_weight'],
])('"%s" is the price, and "%s" the weight', (...headers) => {
  expect(guessColumns([...headers, 'Prix total', 'Prime/kg'], purchaseImporter.fields(NOTHING_HELD))).toEqual(
    {
      price_per_kg: 0,
      net_kg: 1,
    },
  );
});
