// Nothing here touches the network: the resolver is a table.
import { expect, test } from 'vitest';
import { allowedAddresses, mayBeAllowed } from './addresses.ts';

const NAMES: Record<string, string[]> = {
  'erp.example': ['93.184.215.14', '2606:2800:21f:cb07::1'],
  'inside.example': ['10.1.2.3'],
  'both.example': ['93.184.215.14', '127.0.0.1'],
};
const judge = (url: string, allowed: string[] = []) =>
  allowedAddresses(new URL(url), allowed, async (host) => NAMES[host].map((address) => ({ address })));

test.each(
  `127.0.0.1 0x7f.1 2130706433 0.0.0.0 10.0.0.1 172.16.0.1 192.168.1.1 100.64.0.1 169.254.1.1 224.0.0.1
  [::1] [::] [::ffff:10.0.0.1] [::10.0.0.1] [fe80::1] [fd00::1] [64:ff9b::a00:1] [2002:a00:1::]`.split(/\s+/),
)('%s is refused, when it is saved and when it is used', async (host) => {
  expect([mayBeAllowed(new URL(`https://${host}/`), []), await judge(`https://${host}/`)]).toEqual([
    false,
    [],
  ]);
});

test('a name is judged by all of its addresses', async () => {
  expect(await judge('https://erp.example/')).toEqual(NAMES['erp.example']);
  for (const url of ['https://inside.example/', 'https://both.example/', 'http://erp.example/'])
    expect(await judge(url)).toEqual([]);
  expect(mayBeAllowed(new URL('https://app.localhost/'), [])).toBe(false);
});

test("the operator's ranges admit what is in them, also without TLS, and nothing else", async () => {
  expect(await judge('http://inside.example/', ['10.1.0.0/16'])).toEqual(['10.1.2.3']);
  for (const url of ['https://10.2.0.1/', 'http://erp.example/'])
    expect(await judge(url, ['10.1.0.0/16'])).toEqual([]);
});
