// KILLS=100 runs longer.
import { setTimeout as sleep } from 'node:timers/promises';
import { expect, onTestFinished, test } from 'vitest';
import { expectWhole, startBuyer } from '../support/buyer.ts';
import { runOrgCreate, startCli } from '../support/cli.ts';
import { Client } from '../support/client.ts';
import { createStore } from '../support/server.ts';

const KILLS = Number(process.env.KILLS ?? 2);

test(
  'a server killed during pushes loses nothing that it acknowledged, and applies nothing twice',
  async () => {
    const { dataDir, url } = await createStore();
    const [data, env] = [['--data', dataDir], { DATABASE_URL: url ?? '' }];
    const { stdout } = await runOrgCreate('KILL', ...data, env);
    let server = await startCli(data, env);
    onTestFinished(async () => void (await server.stop()));
    const api = new Client(server.url, JSON.parse(stdout).token);
    const buyer = await startBuyer(api);

    for (let kill = 0; kill < KILLS; kill++) {
      await buyer.pushNext();
      const killed = sleep(20 + ((kill * 137) % 400)).then(() => server.stop('SIGKILL'));
      expect(await buyer.pushUntilFailure()).toBeInstanceOf(TypeError);
      await killed;
      server = await startCli(data, env);
      api.url = server.url;
    }
    await buyer.pushNext();
    await expectWhole(buyer.lots, ...data, env);
  },
  90_000 + KILLS * 30_000,
);
