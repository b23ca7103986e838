import type { Bytes } from './bytes';
import { deflate, inflate } from './deflate';

self.onmessage = ({ data }: MessageEvent<string | Bytes>) => {
  const answer = typeof data === 'string' ? deflate(data) : inflate(data);
  self.postMessage(answer, { transfer: [answer.buffer] });
};
