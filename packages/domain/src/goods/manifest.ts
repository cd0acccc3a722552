import { defineManifest } from '../engine/manifest.ts';
import { brandCommands } from './brands.ts';
import { intakeConsignments } from './consignments.ts';
import { packLot } from './pack.ts';
import { buildPallets, guardPieces } from './pallets.ts';
import { recipeCommands } from './recipes.ts';
import { brands, recipes } from './records.ts';

export const goodsManifest = defineManifest({
  records: [recipes, brands],
  commands: [
    ...Object.values(recipeCommands),
    brandCommands.create,
    brandCommands.update,
    packLot,
    buildPallets,
    intakeConsignments,
  ],
  followers: [guardPieces],
});
