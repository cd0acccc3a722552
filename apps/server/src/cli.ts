import { ORG_TYPES } from '@trace/domain/engine/organization';
import { Command, InvalidArgumentError, Option } from 'commander';
import { readConfig } from './config.ts';
import { checkCommand } from './files/check-command.ts';
import { addBackupCommands } from './operator/backup-commands.ts';
import { runTask } from './operator/run-task.ts';

import { addForestCommands } from './operator/forest-commands.ts';

const DATA_DIR = 'data';
const DEMO_DATA_DIR = 'data-demo';

const dataOption = (): Option => new Option('--data <dir>', "the embedded store's folder").default(DATA_DIR);
const jsonOption = (): Option => new Option('--json', 'print only JSON');

function portNumber(text: string): number {
  if (!/^\d+$/.test(text) || Number(text) > 65_535)
    throw new InvalidArgumentError('Use a number from 0 to 65535.');
  return Number(text);
}

const program = new Command('commodity-trace').description(
  "Traces crops from a smallholder's plot to the consumer.",
);

program
  .command('serve')
  .description('serve the API and the web app')
  .option('--port <number>', 'the port, or 0 for any free one', portNumber, 8080)
  .option('--host <address>', 'the address to listen on', '127.0.0.1')
  .option(
    '--data <dir>',
    `the embedded store's folder (default: "${DATA_DIR}", or "${DEMO_DATA_DIR}" with --demo)`,
  )
  .option('--demo', 'fill an empty store with made-up data, and allow one-click sign-in to it', false)
  .action(async ({ data, ...options }: { port: number; host: string; data?: string; demo: boolean }) =>
    (await import('./serve.ts')).serve(readConfig(process.env), {
      ...options,
      dataDir: data ?? (options.demo ? DEMO_DATA_DIR : DATA_DIR),
    }),
  );

program
  .command('org')
  .description('manage organizations')
  .command('create')
  .description('create an organization, its first admin, and an API token with every role')
  .requiredOption('--name <name>')
  .requiredOption('--code <code>', '2 to 6 letters or digits, which start its lot codes')
  .addOption(new Option('--type <type>').choices(ORG_TYPES).makeOptionMandatory())
  .requiredOption('--country <iso2>')
  .requiredOption('--admin <email>')
  .option('--admin-name <name>', 'as reports name them (default: the start of their address)')
  .option('--time-zone <name>', "such as Africa/Abidjan (default: the country's, or UTC if it has several)")
  .addOption(dataOption())
  .addOption(jsonOption())
  .action(
    async ({
      data,
      json,
      admin,
      adminName,
      timeZone,
      ...fields
    }: {
      data: string;
      json?: true;
      admin: string;
      adminName?: string;
      timeZone?: string;
    }) => {
      const created = await runTask(readConfig(process.env), data, 'createOrganization', {
        ...fields,
        admin_email: admin,
        admin_name: adminName,
        time_zone: timeZone,
      });
      console.log(
        json ? JSON.stringify(created) : `Organization: ${created.org_id}\nAPI token: ${created.token}`,
      );
    },
  );

program.addCommand(checkCommand());
addForestCommands(program, dataOption, jsonOption);

addBackupCommands(program, dataOption, jsonOption);

program
  .command('verify')
  .description('recheck every ledger, and work out every claim, standing and hold again')
  .addOption(dataOption())
  .addOption(jsonOption())
  .action(async ({ data, json }: { data: string; json?: true }) => {
    const verdict = await runTask(readConfig(process.env), data, 'verify', undefined);
    if (json) console.log(JSON.stringify(verdict));
    if (verdict.faults.length > 0)
      throw new Error(verdict.faults.map(({ rule, records }) => `${rule}: ${records.join(', ')}`).join('; '));
    if (!json)
      console.log(`The ledgers of ${verdict.lots} lots balance, and every verdict follows from its facts.`);
  });

program
  .command('confirm-clock')
  .description("tell a server that doubts the machine's clock that it is right")
  .addOption(dataOption())
  .action(async ({ data }: { data: string }) => {
    await runTask(readConfig(process.env), data, 'confirmClock', undefined);
    console.log(`The server now takes it to be ${new Date().toISOString()}.`);
  });

try {
  await program.parseAsync();
} catch (error) {
  const { message, code } = error as NodeJS.ErrnoException;
  // Whatever the failed command left open, it must not keep a script waiting.
  await new Promise((flushed) => process.stdout.write('', flushed));
  process.stderr.write(`error: ${message || code}\n`, () => process.exit(1));
}
