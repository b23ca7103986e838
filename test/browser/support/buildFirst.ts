import { execFileSync } from 'node:child_process';
import { join } from 'node:path';

/** No test runs on a stale build. */
export default function buildFirst() {
  execFileSync(process.execPath, [join(__dirname, '../../../scripts/build.mjs')], { stdio: 'inherit' });
}
