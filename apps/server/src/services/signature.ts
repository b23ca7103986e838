import { createHmac, timingSafeEqual } from 'node:crypto';

export const SIGNATURE_HEADER = 'Bank-Signature';

export const sign = (secret: string, body: string) => createHmac('sha256', secret).update(body).digest('hex');

export function isSigned(secret: string, body: string, signature: string) {
  const [given, right] = [Buffer.from(signature.toLowerCase()), Buffer.from(sign(secret, body))];
  return given.length === right.length && timingSafeEqual(given, right);
}
