import { existsSync, readFileSync, rmSync } from 'node:fs';
import { join } from 'node:path';

import { installDependencies } from './lib/dependencies.mjs';
import { root, succeeds } from './lib/shell.mjs';
import { installBrowser, installIndianFonts, installPoppler } from './lib/systemTools.mjs';

const reportFile = join(root, '.cache/test-report.json');

/** A runner that fails outside any test, or writes no report, still counts as a failure. */
function runAndCount(command, args, count) {
  rmSync(reportFile, { force: true });
  const ok = succeeds(command, args, { env: { PLAYWRIGHT_JSON_OUTPUT_FILE: reportFile } });
  const [passed, failed] = existsSync(reportFile) ? count(JSON.parse(readFileSync(reportFile, 'utf8'))) : [0, 0];
  return { passed, failed: ok ? failed : Math.max(failed, 1) };
}

await installDependencies();
installBrowser();
installPoppler();
installIndianFonts();

const jest = runAndCount('jest', ['--json', `--outputFile=${reportFile}`], (report) => [
  report.numPassedTests,
  report.numFailedTests + report.numRuntimeErrorTestSuites,
]);
const browser = runAndCount('playwright', ['test', '--reporter=list,json'], ({ stats }) => [
  stats.expected + stats.flaky,
  stats.unexpected,
]);

const failed = jest.failed + browser.failed;
console.log(`\n${jest.passed + browser.passed} passed, ${failed} failed`);
process.exitCode = failed ? 1 : 0;
