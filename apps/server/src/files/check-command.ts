import { Command, Option } from 'commander';
import { z } from 'zod';

/** The readers are heavy, so they load only when a check runs. */
export function checkCommand(): Command {
  const check = new Command('check').description('read a file as an import would, without a server');
  const subcommand = (kind: 'plots' | 'producers' | 'purchases' | 'checklist' | 'payments'): Command =>
    check
      .command(`${kind} <file>`)
      .description(`list the rows of a file of ${kind}, with their problems`)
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
  const currency = new Option('--currency <code>', 'for amounts that name none, or only a sign').argParser(
    (code) => code.toUpperCase(),
  );
  subcommand('purchases')
    .addOption(currency)
    .addOption(
      new Option('--paid <answer>', 'for a file without a Paid column').argParser((answer) =>
        z.stringbool().parse(answer),
      ),
    );
  subcommand('checklist');
  subcommand('payments').addOption(currency);
  check
    .command('form <file>')
    .description('read an XLSForm, and work out some answers to it')
    .option('--json', 'print only JSON')
    .option('--answers <file>', 'a JSON file of answers, keyed by question name')
    .option('--list <files...>', 'attached lists, unless they lie beside the form')
    .option('--language <name>', "one of the form's languages, for the labels that calculations use")
    .action(async (file: string, options: object) =>
      (await import('../forms/check.ts')).checkForm(file, options),
    );
  return check;
}
