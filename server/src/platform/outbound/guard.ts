/** Every connection to an address that an organisation typed asks here first, and goes to the answer. */
import { lookup } from 'node:dns/promises';
import ipaddr from 'ipaddr.js';
import { CallFailure } from './failure';

export type Resolver = (host: string) => Promise<string[]>;

/** Gives the IP address to connect to, so that a second look-up cannot give another. */
export type Guard = (host: string) => Promise<string>;

export const systemResolver: Resolver = async (host) =>
  (await lookup(host, { all: true, order: 'ipv4first' })).map(({ address }) => address);

/** `allowed` holds the host names, addresses and ranges that the operator lists. */
export function createGuard(allowed: string[], resolve: Resolver): Guard {
  const ranges = allowed
    .filter((entry) => ipaddr.isValidCIDR(entry))
    .map((entry) => ipaddr.parseCIDR(entry));

  function isOpen(text: string): boolean {
    const address = ipaddr.process(text);
    const isListed = ranges.some(
      (range) => range[0].kind() === address.kind() && address.match(range),
    );
    return address.range() === 'unicast' || isListed || allowed.includes(address.toString());
  }

  return async (typed) => {
    const host = typed.toLowerCase().replace(/^\[|\]$/g, '');
    const addresses = ipaddr.isValid(host)
      ? [ipaddr.process(host).toString()]
      : await resolve(host);
    const [first] = addresses;
    if (first && (allowed.includes(host) || addresses.every(isOpen))) return first;
    throw new CallFailure('address_refused', host);
  };
}
