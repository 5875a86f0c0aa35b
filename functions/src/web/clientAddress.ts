import { IPv6 } from 'ipaddr.js';

/** What the limits per network address count, from the X-Forwarded-For header. */
export function clientAddress(forwardedFor = ''): string {
  // Google's front end appends the address that it saw. Earlier entries are the client's claims.
  const address = forwardedFor.split(',').at(-1)?.trim() ?? '';

  // A household has a whole /64 of IPv6 addresses to pick from.
  return IPv6.isValid(address) ? IPv6.networkAddressFromCIDR(`${address}/64`).toString() : address;
}
