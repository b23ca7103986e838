import { join } from 'node:path';

const root = join(__dirname, '../../..');

export const WEB_DIR = join(root, 'dist/web');
export const DATA_DIR = join(root, 'data');
