import { readFile } from 'node:fs/promises';
import { basename, resolve } from 'node:path';
import { Argument, type Command, type Option } from 'commander';
import { readConfig } from '../config.ts';
import type { DatasetKind } from '../database/forest-tables.ts';
import type { Dataset } from '../eudr/datasets.ts';
import type { ScreenOptions } from '../eudr/screen-command.ts';
import { runTask } from './run-task.ts';

interface StoreOptions {
  data: string;
  json?: true;
}

const onStore = async <Name extends 'addDataset' | 'listDatasets' | 'removeDataset'>(
  { data, json }: StoreOptions,
  task: Name,
  input: Parameters<typeof runTask<Name>>[3],
): Promise<void> => {
  const datasets = (await runTask(readConfig(process.env), data, task, input)) as Dataset[];
  const lines = datasets.map(({ id, kind, name }) => [id, kind, name].join('\t'));
  console.log(json ? JSON.stringify({ datasets }) : lines.join('\n') || 'There is no forest data.');
};

export function addForestCommands(
  program: Command,
  dataOption: () => Option,
  jsonOption: () => Option,
): void {
  program
    .command('screen <file>')
    .description("screen a map file's plots for forest loss after 2020, without a server")
    .requiredOption('--loss <tif>', 'a Hansen loss-year raster')
    .option('--forest <tif>', 'a forest mask for 2020: loss then counts only where it shows forest')
    .option('--crs <EPSG:N>', "the file's coordinate system, if it names none")
    .addOption(jsonOption())
    .action(async (file: string, options: ScreenOptions) =>
      (await import('../eudr/screen-command.ts')).screenFile(file, options),
    );

  program
    .command('regulation-lists <file>')
    .description("update the EUDR's covered HS codes and country ratings from a JSON file")
    .addOption(dataOption())
    .action(async (file: string, { data }: StoreOptions) => {
      const given: unknown = JSON.parse(await readFile(file, 'utf8'));
      const { codes, ratings } = await runTask(readConfig(process.env), data, 'setRegulationLists', given);
      console.log(
        `Codes: ${codes.length}. Ratings: ${ratings.length}. They replace the built-in entries for every organization.`,
      );
    });

  const forest = program.command('forest').description('manage the data that plots are screened against');
  const command = (name: string, description: string): Command =>
    forest.command(name).description(description).addOption(dataOption()).addOption(jsonOption());
  command('add', 'copy a GeoTIFF, or a map file of protected areas, into the store')
    .addArgument(new Argument('<kind>').choices(['loss', 'forest', 'protected']))
    .argument('<file>')
    .option('--name <name>', "what results call it (default: the file's name)")
    .option('--crs <EPSG:N>', 'the coordinate system of protected areas, if their file names none')
    .action(
      (
        kind: DatasetKind,
        file: string,
        { name = basename(file), crs, ...options }: StoreOptions & { name?: string; crs?: string },
      ) => onStore(options, 'addDataset', { kind, path: resolve(file), name, crs }),
    );
  command('list', 'list the datasets').action((options: StoreOptions) =>
    onStore(options, 'listDatasets', undefined),
  );
  command('remove <id>', 'remove a dataset').action((id: string, options: StoreOptions) =>
    onStore(options, 'removeDataset', id),
  );
}
