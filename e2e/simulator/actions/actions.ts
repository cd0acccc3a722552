import type { Dice } from '../dice.ts';
import { INSPECTION_ACTIONS, STANDARD_ACTIONS } from './certification.ts';
import { CONTRACT_ACTIONS } from './contracts.ts';
import { CREDIT_ACTIONS } from './credits.ts';
import { FAIR_WORK_ACTIONS } from './fair-work.ts';
import { FORM_ACTIONS } from './forms.ts';
import { GOODS_ACTIONS } from './goods.ts';
import { IMPORT_ACTIONS } from './imports.ts';
import { LOT_ACTIONS } from './lots.ts';
import { MISTAKE_ACTIONS } from './mistakes.ts';
import { MONEY_ACTIONS } from './money.ts';
import { PROJECT_ACTIONS } from './projects.ts';
import { REGISTRY_ACTIONS } from './registry.ts';
import { ROUND_ACTIONS } from './rounds.ts';
import { SECTION_ACTIONS } from './sections.ts';
import { SETTING_ACTIONS } from './settings.ts';
import { SUPPLIER_ACTIONS } from './suppliers.ts';
import type { Actions } from './user.ts';

const THEMES = [
  CONTRACT_ACTIONS,
  MONEY_ACTIONS,
  { ...INSPECTION_ACTIONS, ...ROUND_ACTIONS },
  STANDARD_ACTIONS,
  REGISTRY_ACTIONS,
  PROJECT_ACTIONS,
  SETTING_ACTIONS,
  SECTION_ACTIONS,
  MISTAKE_ACTIONS,
  IMPORT_ACTIONS,
  FAIR_WORK_ACTIONS,
  FORM_ACTIONS,
  SUPPLIER_ACTIONS,
  GOODS_ACTIONS,
  CREDIT_ACTIONS,
];

export const ACTIONS: Actions = Object.assign({}, LOT_ACTIONS, ...THEMES);

/** The commands of one run, each as often as its weight. With only some themes, users get in each other's way. */
export function repertoire(dice: Dice): string[] {
  const themes = [LOT_ACTIONS, ...THEMES.filter(() => dice.chance(45))];
  return themes.flatMap((theme) =>
    Object.entries(theme).flatMap(([type, [weight]]) => Array<string>(weight).fill(type)),
  );
}
