import { createHash } from 'node:crypto';
import { isIPv6 } from 'node:net';

/** An IPv6 subscriber has a whole /64 of addresses to call from. */
function networkOf(address: string) {
  if (!isIPv6(address) || address.includes('.')) return address;
  const [head = [], tail = []] = address.split('::').map((half) => half.split(':').filter(Boolean));
  const groups = [...head, ...Array<string>(8 - head.length - tail.length).fill('0'), ...tail];
  return groups
    .slice(0, 4)
    .map((group) => parseInt(group, 16))
    .join(':');
}

export const callerOf = (address: string) => createHash('sha256').update(networkOf(address)).digest('hex').slice(0, 16);
