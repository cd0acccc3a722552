import { Device } from '@trace/device/device';
import { ServerApi } from '@trace/device/link/server-api';
import type { Dice } from './dice.ts';
import type { Member, Network } from './network.ts';
import { realNow } from './server-clock.ts';
import { Crash } from './server.ts';
import type { Storage } from './storage.ts';

export const DAY_MS = 86_400_000;

export interface Login extends Member {
  token: string;
}

/** The real device code over real SQLite, with a clock that may be wrong and an app that may be killed. */
export class Phone {
  login: Login;
  storage: Storage;
  device!: Device;
  skewMs = 0;
  /** How many more statements run before the app is killed. */
  fuse = Infinity;
  #fetch: typeof fetch;
  #dice: Dice;

  constructor(
    login: Login,
    storage: Storage,
    dice: Dice,
    network: Network,
    act: (phone: Phone) => Promise<unknown>,
  ) {
    this.login = { ...login };
    this.storage = storage;
    this.#dice = dice;
    this.#fetch = network.fetchFor({ org_id: login.org_id, user_id: login.user_id }, () => act(this));
  }

  now = () => new Date(realNow() + this.skewMs).toISOString();

  async start() {
    await this.device?.close();
    this.fuse = Infinity;
    this.device = await Device.open({
      sqlite: {
        close: async () => this.storage.recover(),
        execute: async (text, values) =>
          this.fuse-- > 0 ? this.storage.execute(text, values) : Promise.reject(new Crash()),
      },
      api: new ServerApi({ url: '', token: () => this.login.token, fetch: this.#fetch }),
      owner: { orgId: this.login.org_id, userId: this.login.user_id },
      clock: { newId: this.#dice.id, now: this.now },
    });
    return this;
  }

  /** As SQLite has them, with JSON as text. */
  storedRows = (table: string) => this.storage.execute(`select * from ${table} order by id`);

  rows(table: string): Promise<any[]> {
    return this.device.db
      .selectFrom(table as any)
      .selectAll()
      .orderBy('id')
      .execute();
  }

  entries(...states: any[]) {
    return this.device.db
      .selectFrom('outbox')
      .selectAll()
      .where('state', 'in', states)
      .orderBy('position')
      .execute();
  }
}
