import { Command, Option } from 'commander';

/** The readers are heavy, so they load only when a check runs. */
export function checkCommand(): Command {
  const check = new Command('check').description('read a file as an import would, without a server');
  const subcommand = (kind: 'plots' | 'producers'): Command =>
    check
      .command(`${kind} <file>`)
      .description(`list the ${kind} of a file, with their problems`)
      .option('--json', 'print only JSON')
      .addOption(
        new Option('--decimal <mark>', 'the decimal mark, where the file leaves it open').choices(['.', ',']),
      )
      .option('--sheet <name>', 'the one sheet of a workbook to read')
      .addOption(new Option('--dates <order>', 'the order of day and month').choices(['dmy', 'mdy']))
      .action(async (file: string, options: object) =>
        (await import('./check.ts')).checkFile(kind, file, options),
      );
  subcommand('plots')
    .option('--crs <EPSG:N>', 'the coordinate system, as an EPSG code or a PROJ definition')
    .option('--country <iso2>', 'where the plots should lie, to find swapped coordinates', (code) =>
      code.toUpperCase(),
    )
    .option('--unit-ha <hectares>', 'the size of a local unit of area, such as the manzana', Number)
    .option('--swap', 'the file has latitude and longitude the wrong way round');
  subcommand('producers');
  return check;
}
