import { resolve } from 'node:path';
import type { Command, Option } from 'commander';
import { backupFolder } from '../backup/folder.ts';
import { copyOffsite } from '../backup/offsite.ts';
import { createKey } from '../backup/sealing.ts';
import { readConfig } from '../config.ts';
import { runTask } from './run-task.ts';

interface Options {
  data: string;
  json?: true;
  key?: string;
  journal?: string;
}

function warn({ warnings = [] }: { warnings?: string[] }): void {
  for (const warning of warnings) console.error(`warning: ${warning}`);
}

export function addBackupCommands(
  program: Command,
  dataOption: () => Option,
  jsonOption: () => Option,
): void {
  program
    .command('backup <file>')
    .description('write all records and photos to one file, also while serving')
    .addOption(dataOption())
    .addOption(jsonOption())
    .action(async (file: string, { data, json }: Options) => {
      const tally = await runTask(readConfig(process.env), data, 'backUp', resolve(file));
      console.log(json ? JSON.stringify(tally) : `Backed up ${tally.rows} rows and ${tally.photos} photos.`);
    });

  program
    .command('restore <file>')
    .description('fill an empty store from a backup and the journal')
    .option('--key <file>', 'the secret key, for an off-site copy')
    .option('--journal <file>', 'the journal, if it is neither beside the backup nor where it was written')
    .addOption(dataOption())
    .addOption(jsonOption())
    .action(async (file: string, { data, json, key, journal }: Options) => {
      const source = { file: resolve(file), key: key && resolve(key), journal: journal && resolve(journal) };
      const tally = await runTask(readConfig(process.env), data, 'restore', source);
      if (json) return console.log(JSON.stringify(tally));
      console.log(
        `Restored ${tally.rows} rows and ${tally.photos} photos, and replayed ${tally.changes} later changes.`,
      );
      warn(tally);
    });

  program
    .command('replay')
    .description('apply the journal to a database that its provider has put back to an earlier time')
    .option('--key <file>', 'the secret key, for an off-site copy')
    .option('--journal <file>', "the journal, if it is not in the backups' folder")
    .addOption(dataOption())
    .addOption(jsonOption())
    .action(async ({ data, json, key, journal }: Options) => {
      const source = { key: key && resolve(key), journal: journal && resolve(journal) };
      const tally = await runTask(readConfig(process.env), data, 'catchUp', source);
      if (json) return console.log(JSON.stringify(tally));
      console.log(`Replayed ${tally.changes} changes.`);
      warn(tally);
    });

  const offsite = program.command('offsite').description('keep an encrypted copy of the backups elsewhere');
  offsite
    .command('key <file>')
    .description('write a new secret key to keep away from the server, and print its public key')
    .action(async (file: string) => console.log(await createKey(file)));
  offsite
    .command('copy <remote>')
    .description("send what an rclone remote lacks of the backups' folder")
    .requiredOption('--to <public key>', 'the key to encrypt to')
    .addOption(dataOption())
    .action(async (remote: string, { data, to }: Options & { to: string }) => {
      const sent = await copyOffsite(backupFolder(readConfig(process.env), data), remote, to);
      console.log(`Files sent: ${sent}`);
    });
}
