import type { Bytes } from './bytes';
import { deflate, inflate } from './deflate';

self.onmessage = ({ data }: MessageEvent<string | Bytes>) =>
  self.postMessage(typeof data === 'string' ? deflate(data) : inflate(data));
