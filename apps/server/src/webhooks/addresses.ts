import ipaddr from 'ipaddr.js';

/** Gives every address of a host name. */
export type Resolver = (host: string) => Promise<readonly { address: string }[]>;

const GLOBAL_IPV6 = ipaddr.parseCIDR('2000::/3');

/** Whether a request may go to an address. Only within the operator's `allowed` ranges may it be private, or unencrypted. */
export function isAllowedAddress(text: string, protocol: string, allowed: readonly string[]): boolean {
  const address = ipaddr.process(text);
  const isWithin = (range: ReturnType<typeof ipaddr.parseCIDR>): boolean =>
    range[0].kind() === address.kind() && address.match(range);
  if (allowed.map((range) => ipaddr.parseCIDR(range)).some(isWithin)) return true;
  return (
    protocol === 'https:' &&
    address.range() === 'unicast' &&
    (address.kind() === 'ipv4' || isWithin(GLOBAL_IPV6))
  );
}

/** `URL` has already turned every other spelling of an address, such as 0x7f.1, into the usual one. */
function literalOf({ hostname }: URL): string | undefined {
  const host = hostname.replace(/^\[|\]$/g, '');
  return ipaddr.isValid(host) ? host : undefined;
}

/** What can be told without asking a name server. A name is judged each time that it is used, as it can change. */
export function mayBeAllowed(url: URL, allowed: readonly string[]): boolean {
  const literal = literalOf(url) ?? (/(^|\.)localhost\.?$/.test(url.hostname) ? '127.0.0.1' : undefined);
  return literal
    ? isAllowedAddress(literal, url.protocol, allowed)
    : url.protocol === 'https:' || allowed.length > 0;
}

/** The addresses to connect to, or none if any of the host's is refused. */
export async function allowedAddresses(
  url: URL,
  allowed: readonly string[],
  resolve: Resolver,
): Promise<string[]> {
  const literal = literalOf(url);
  const addresses = literal ? [literal] : (await resolve(url.hostname)).map(({ address }) => address);
  return addresses.every((address) => isAllowedAddress(address, url.protocol, allowed)) ? addresses : [];
}
