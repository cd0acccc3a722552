import type { z } from 'zod';
import { nameKey } from '../base/names.ts';
import { commodityCommands } from '../base/organizations/commands.ts';
import type { Command } from '../engine/command.ts';
import type { Intent } from '../engine/run.ts';
import { msg } from '../values/text.ts';
import { processTypeCommands } from './processes.ts';

/** A form names the line that it is made from, and the kilograms of that behind one of its own. */
type Goods = [name: string, hs_code: string, form?: [of: number, kg_per_kg: number]];

export interface Preset {
  name: string;
  goods: Goods[];
  /** Yields are in percent of the input, without by-products. */
  processes: [name: string, min_yield: number, max_yield: number][];
}

/**
 * Usual figures, to be set to an organization's own. Only what a farmer may sell is a form of the crop: what a mill
 * makes beside other products, such as cocoa butter, has no one factor.
 */
export const PRESETS = {
  cocoa: {
    name: msg('Cocoa'),
    goods: [
      [msg('Dry cocoa beans'), '180100'],
      [msg('Wet cocoa beans'), '180100', [0, 0.38]],
      [msg('Cocoa liquor'), '180310'],
      [msg('Cocoa butter'), '180400'],
      [msg('Cocoa powder'), '180500'],
    ],
    processes: [
      [msg('Fermenting and drying'), 32, 45],
      [msg('Roasting and grinding'), 78, 84],
      [msg('Pressing'), 96, 100],
    ],
  },
  coffee: {
    name: msg('Coffee'),
    goods: [
      [msg('Coffee cherry'), '090111'],
      [msg('Wet parchment coffee'), '090111', [0, 2.5]],
      [msg('Dry parchment coffee'), '090111', [0, 5]],
      [msg('Green coffee'), '090111', [2, 1.25]],
      [msg('Dried coffee cherry'), '090111', [3, 0.5]],
      [msg('Roasted coffee'), '090121', [3, 1.19]],
    ],
    processes: [
      [msg('Pulping and washing'), 36, 46],
      [msg('Drying'), 45, 56],
      [msg('Hulling'), 76, 84],
      [msg('Roasting'), 80, 88],
    ],
  },
  palm: {
    name: msg('Oil palm'),
    goods: [
      [msg('Fresh fruit bunches'), '120710'],
      [msg('Loose palm fruit'), '120710', [0, 1.6]],
      [msg('Crude palm oil'), '151110', [0, 5]],
      [msg('Palm kernels'), '120710'],
      [msg('Palm kernel oil'), '151321'],
    ],
    processes: [
      [msg('Oil milling'), 16, 25],
      [msg('Kernel crushing'), 40, 48],
    ],
  },
  rubber: {
    name: msg('Rubber'),
    goods: [
      [msg('Dry rubber'), '400122'],
      [msg('Field latex'), '400110', [0, 0.32]],
      [msg('Cup lump'), '400129', [0, 0.55]],
      [msg('Smoked rubber sheets'), '400121', [0, 1]],
    ],
    processes: [
      [msg('Sheeting and smoking'), 27, 38],
      [msg('Crumbing and drying'), 48, 65],
    ],
  },
  cashew: {
    name: msg('Cashew'),
    goods: [
      [msg('Raw cashew nuts'), '080131'],
      [msg('Cashew kernels'), '080132', [0, 4.5]],
    ],
    processes: [
      [msg('Sun drying'), 88, 98],
      [msg('Shelling and peeling'), 19, 27],
    ],
  },
  cotton: {
    name: msg('Cotton'),
    goods: [
      [msg('Seed cotton'), '520100'],
      [msg('Cotton lint'), '520100', [0, 2.5]],
      [msg('Cottonseed'), '120729'],
    ],
    processes: [[msg('Ginning'), 33, 45]],
  },
} satisfies Record<string, Preset>;

type Named = readonly { id: string; name: string }[];

/** The commands that add what the organization lacks of a preset, named in the language that `t` speaks. */
export function presetChanges(
  { goods, processes }: Preset,
  held: { commodities: Named; processes: Named },
  newId: () => string,
  t = (sentence: string): string => sentence,
): Intent[] {
  const idIn = (rows: Named, name: string): string | undefined =>
    rows.find((row) => nameKey(row.name) === nameKey(t(name)))?.id;
  const intent = <Schema extends z.ZodType>(command: Command<Schema>, data: z.input<Schema>): Intent =>
    ({ command, data }) as Intent;
  const ids = goods.map(([name]) => idIn(held.commodities, name) ?? newId());
  return [
    ...goods.flatMap(([name, hs_code, form], line) =>
      idIn(held.commodities, name)
        ? []
        : intent(commodityCommands.create, {
            id: ids[line] as string,
            name: t(name),
            unit: 'kg',
            hs_code,
            ...(form && { form_of: ids[form[0]], crop_kg_per_kg: form[1] }),
          }),
    ),
    ...processes.flatMap(([name, min_yield, max_yield]) =>
      idIn(held.processes, name)
        ? []
        : intent(processTypeCommands.create, { id: newId(), name: t(name), min_yield, max_yield }),
    ),
  ];
}
