import type {Request} from 'express';
import {ipKeyGenerator} from 'express-rate-limit';

// Some proxies write 192.0.2.1:4711 or [2001:db8::1]:4711 to X-Forwarded-For.
const ADDRESS_WITH_PORT = /^(?:([\d.]+)|\[(.+)\])(?::\d+)?$/;

/** Returns the rate-limit key of the client's IPv4 address or IPv6 subnet. */
export function getAddressKey(request: Request): string {
  return ipKeyGenerator((request.ip ?? '').replace(ADDRESS_WITH_PORT, '$1$2'));
}
