import type { ServerConfig } from '../config';

/** Returns the predicate that decides which hops of `X-Forwarded-For` are the operator's proxies. */
export function createProxyTrust(config: ServerConfig): (address: string, hopIndex: number) => boolean {
  return (_address, hopIndex) => hopIndex < config.TRUSTED_PROXY_COUNT;
}
