import { request as requestPlainly } from 'node:http';
import { request as requestSecurely } from 'node:https';
import { isIP } from 'node:net';
import type { Attempt } from '@trace/domain/base/webhooks';
import { Webhook } from 'standardwebhooks';
import { allowedAddresses, type Resolver } from './addresses.ts';

export const PATIENCE_MS = 15_000;

export interface Message {
  id: string;
  url: string;
  secret: string;
  body: string;
}

/** Connects only to the addresses that were judged, so a name that changes meanwhile leads nowhere else. Follows no redirect. */
function post(
  url: URL,
  addresses: readonly string[],
  { id, secret, body }: Message,
): Promise<number | undefined> {
  const now = new Date();
  const headers = {
    'content-type': 'application/json',
    'webhook-id': id,
    'webhook-timestamp': String(Math.floor(now.getTime() / 1000)),
    'webhook-signature': new Webhook(secret).sign(id, now, body),
  };
  const found = addresses.map((address) => ({ address, family: isIP(address) }));
  return new Promise((resolve, reject) => {
    const request = (url.protocol === 'https:' ? requestSecurely : requestPlainly)(
      url,
      {
        method: 'POST',
        headers,
        agent: false,
        lookup: (_host, _options, give) => give(null, found),
        signal: AbortSignal.timeout(PATIENCE_MS),
      },
      // The answer's body is never read, so nothing of it can reach the log.
      (response) => (resolve(response.statusCode), response.destroy()),
    );
    request.on('error', reject).end(body);
  });
}

export async function send(
  message: Message,
  allowed: readonly string[],
  resolve: Resolver,
): Promise<Attempt> {
  const [at, url] = [new Date().toISOString(), new URL(message.url)];
  try {
    const addresses = await allowedAddresses(url, allowed, resolve);
    return addresses.length > 0
      ? { at, status: await post(url, addresses, message) }
      : { at, failure: 'address_refused' };
  } catch {
    return { at, failure: 'no_answer' };
  }
}
