// KILLS=100 runs longer.
import { setTimeout as sleep } from 'node:timers/promises';
import { expect, test } from 'vitest';
import { runCli, runOrgCreate, startCli } from '../support/cli.ts';
import { change, Client } from '../support/client.ts';
import { furnish } from '../support/cooperative.ts';
import { createStore } from '../support/server.ts';

const KILLS = Number(process.env.KILLS ?? 3);

test(
  'a server killed during pushes loses nothing that it acknowledged, and applies nothing twice',
  async () => {
    const { dataDir, url } = await createStore();
    const [data, env] = [['--data', dataDir], { DATABASE_URL: url ?? '' }];
    const { stdout } = await runOrgCreate('KILL', ...data, env);
    let server = await startCli(data, env);
    const api = new Client(server.url, JSON.parse(stdout).token);
    const coop = await furnish(api);
    const producer = await coop.addProducer('Aya');

    // Each batch buys and draws, so that half of one, or one twice, would show in the stock.
    const newBatch = () =>
      Array.from({ length: 25 }, () => coop.purchase(producer, 10)).flatMap((purchase) => [
        change('purchase.record', purchase),
        change('lot.transform', coop.transform([[purchase.lot_id, 4]], [3])),
      ]);
    let unanswered = newBatch();
    let acknowledged = 0;
    async function pushNext() {
      expect(new Set((await api.push(...unanswered)).map(({ status }) => status))).toEqual(new Set([200]));
      acknowledged += 1;
      unanswered = newBatch();
    }

    for (let kill = 0; kill < KILLS; kill++) {
      const killed = sleep(500 + ((kill * 137) % 400)).then(() => server.stop('SIGKILL'));
      await expect(async () => {
        for (;;) await pushNext();
      }).rejects.toThrow(TypeError);
      await killed;
      server = await startCli(data, env);
      api.url = server.url;
    }
    await pushNext();
    await server.stop();
    expect(JSON.parse((await runCli('verify', '--json', ...data, env)).stdout)).toEqual({
      lots: acknowledged * 50,
      faults: [],
    });
  },
  60_000 + KILLS * 20_000,
);
