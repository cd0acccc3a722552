// RESTARTS=50 runs longer.
import { setTimeout as sleep } from 'node:timers/promises';
import { expect, onTestFinished, test } from 'vitest';
import { expectWhole, startBuyer } from '../support/buyer.ts';
import { runOrgCreate, startCli } from '../support/cli.ts';
import { Client } from '../support/client.ts';
import { startPostgres } from '../support/postgres.ts';

const RESTARTS = Number(process.env.RESTARTS ?? 4);

test(
  'Postgres restarted under load costs no acknowledged change, and the server carries on by itself',
  async () => {
    const postgres = await startPostgres();
    onTestFinished(() => postgres.stop());
    const env = { DATABASE_URL: await postgres.createDatabase('trace') };
    const tokens = [];
    for (const code of ['ONE', 'TWO']) tokens.push(JSON.parse((await runOrgCreate(code, env)).stdout).token);
    const server = await startCli([], env);
    onTestFinished(async () => void (await server.stop()));
    const [one, two] = tokens.map((token) => new Client(server.url, token));
    const clients = [
      one,
      two,
      await one.withRoles(['admin', 'ims_manager']),
      await two.withRoles(['admin', 'ims_manager']),
    ];
    const buyers = await Promise.all(clients.map(startBuyer));

    for (let restart = 0; restart < RESTARTS; restart++) {
      let isBack = false;
      const failures: string[] = [];
      const pushing = buyers.map(async (buyer) => {
        // oxlint-disable-next-line no-unmodified-loop-condition
        while (!isBack) await buyer.pushNext().catch(({ message }) => sleep(10, failures.push(message)));
      });
      await sleep(200 + ((restart * 137) % 400));
      await postgres.restart(restart % 2 ? 'SIGINT' : 'SIGQUIT');
      isBack = true;
      await Promise.all(pushing);
      expect(
        new Set(failures.map((message) => /500.*"(server_error)"/.exec(message)?.[1] ?? message)),
      ).toEqual(new Set(['server_error']));
      await Promise.all(buyers.map((buyer) => buyer.pushNext()));
    }
    await expectWhole(
      buyers.reduce((total, { lots }) => total + lots, 0),
      env,
    );
  },
  90_000 + RESTARTS * 20_000,
);
