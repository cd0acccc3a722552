import { once } from 'node:events';
import { connect, createServer, type Socket } from 'node:net';

const TICK_MS = 20;

export interface LinkQuality {
  /** In each direction. */
  bitsPerSecond: number;
  /** Every open connection is dropped this often. */
  cutEveryMs?: number;
}

/** A proxy on loopback that carries a server's traffic as a weak mobile link would, and counts it. */
export async function startWeakLink(serverUrl: string, first: LinkQuality) {
  const { port } = new URL(serverUrl);
  const sockets = new Set<Socket>();
  /** All connections share one queue in each direction, as they share the radio. */
  const queues = { up: [] as [Socket, Buffer | null][], down: [] as [Socket, Buffer | null][] };
  const carried = { up: 0, down: 0 };
  let [quality, lastTick, lastCut] = [first, performance.now(), performance.now()];

  function relay(from: Socket, to: Socket, way: 'up' | 'down') {
    sockets.add(from);
    from.on('data', (chunk: Buffer) => queues[way].push([to, chunk]));
    from.on('error', () => undefined);
    from.on('close', () => (sockets.delete(from), queues[way].push([to, null])));
  }

  function carry(way: 'up' | 'down', allowance: number) {
    for (let room = allowance; room > 0 && queues[way].length > 0;) {
      const [to, chunk] = queues[way].shift()!;
      if (!chunk) to.end();
      if (!chunk || to.destroyed) continue;
      const part = chunk.subarray(0, room);
      if (part.length < chunk.length) queues[way].unshift([to, chunk.subarray(room)]);
      to.write(part);
      carried[way] += part.length;
      room -= part.length;
    }
  }

  const cut = () => sockets.forEach((socket) => socket.resetAndDestroy());
  const ticking = setInterval(() => {
    const now = performance.now();
    for (const way of ['up', 'down'] as const)
      carry(way, Math.ceil((quality.bitsPerSecond * (now - lastTick)) / 8000));
    lastTick = now;
    if (now - lastCut < (quality.cutEveryMs ?? Infinity)) return;
    lastCut = now;
    cut();
  }, TICK_MS);

  const proxy = createServer({ noDelay: true }, (near) => {
    const far = connect(Number(port), '127.0.0.1');
    relay(near, far, 'up');
    relay(far, near, 'down');
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');
  return {
    url: `http://127.0.0.1:${(proxy.address() as any).port}`,
    carried,
    become(next: LinkQuality) {
      [quality, lastCut] = [next, performance.now()];
    },
    [Symbol.dispose]() {
      clearInterval(ticking);
      cut();
      proxy.close();
    },
  };
}
