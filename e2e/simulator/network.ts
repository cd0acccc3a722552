import { gunzipSync } from 'node:zlib';
import type { Dice } from './dice.ts';
import type { Server } from './server.ts';

export interface Member {
  org_id: string;
  user_id: string;
}

export interface SentChange extends Member {
  id: string;
  type: string;
  data: any;
}

interface Reply {
  id: string;
  status: number;
  code?: string;
  /** How many restores came before it. */
  era: number;
}

/** What the wire has carried. The checks hold the server and the devices to it. */
export interface Traffic {
  sent: Map<string, SentChange>;
  replies: Reply[];
}

/** A wire that loses, repeats and delays requests, loses replies, and cuts pulls into small pages. */
export function createNetwork(server: Server, dice: Dice, earlier?: Traffic) {
  const delayed: (() => Promise<unknown>)[] = [];
  const underWay = new Set<Promise<unknown>>();
  const network = {
    sent: new Map(earlier?.sent),
    handedIn: new Set<string>(),
    replies: [...(earlier?.replies ?? [])],
    era: 0,
    isStormy: false,

    /** `meanwhile` is what the user does while the reply to a push is on its way. */
    fetchFor(member: Member, meanwhile: () => Promise<unknown>): typeof fetch {
      return (url, options) => {
        const carried = carry(member, url as string, options!, meanwhile);
        underWay.add(carried);
        return carried;
      };
    },

    /** A device asks for its next page early, so a request can outlive the sync that made it. */
    async quiet() {
      await Promise.allSettled(underWay);
      underWay.clear();
    },

    deliverLate: async () => delayed.splice(dice.below(delayed.length), 1)[0]?.(),
  };

  async function carry(member: Member, url: string, options: RequestInit, meanwhile: () => Promise<unknown>) {
    const { method, headers, body } = options as any;
    const payload = body && Buffer.from(body);
    const { changes } = body
      ? JSON.parse(String(headers['content-encoding'] ? gunzipSync(payload) : payload))
      : ({} as any);
    for (const change of changes ?? []) network.sent.set(change.id, { ...change, ...member });
    if (url.endsWith('/hand-in')) for (const { id } of changes) network.handedIn.add(id);

    const fate = network.isStormy ? dice.below(100) : 100;
    const query =
      method === 'GET' && fate >= 30 && fate < 50 ? { limit: `${5 + dice.below(60)}` } : undefined;
    const deliver = async () => server.app.inject({ method, url, headers, payload, query });

    if (fate < 5 && changes) delayed.push(deliver);
    if (fate < 7) throw new TypeError('The request was lost');
    if (fate < 12 && changes) await deliver();
    if (fate >= 12 && fate < 15 && changes) delayed.push(deliver);
    if (fate >= 15 && fate < 21) server.fuse = dice.below(changes ? 45 : 8);
    const answer = await deliver();
    server.fuse = Infinity;
    if (fate >= 21 && fate < 28) throw new TypeError('The reply was lost');
    if (fate >= 28 && fate < 40 && changes) await meanwhile();

    const content = answer.json();
    for (const result of content.results ?? []) network.replies.push({ ...result, era: network.era });
    return new Response(answer.body, { status: answer.statusCode });
  }

  return network;
}

export type Network = ReturnType<typeof createNetwork>;
