import ipaddr from 'ipaddr.js';

/** What a limit per IP counts. One IPv6 subscriber holds a whole /64, so that counts as one. */
export function networkOf(ip: string): string {
  if (!ipaddr.isValid(ip)) return 'unknown';
  const address = ipaddr.process(ip);
  return address instanceof ipaddr.IPv6 ? address.parts.slice(0, 4).join(':') : address.toString();
}
