import { createInterface } from 'node:readline/promises';

import { config } from 'dotenv';

import { confirmPayment } from './confirm';
import { startBackendServer } from './server';

const USAGE = `Commands:
  serve                              run the server (the default)
  confirm <txnId> <bank reference>   confirm a payment that is on the bank statement`;

async function serve() {
  const server = await startBackendServer(process.env);
  console.log(`Parchi server listening on ${server.url}`);
  let closing: Promise<void> | undefined;
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => (closing ??= server.close()));
}

/** A script that calls `confirm` has no terminal, and checks the amount itself. */
async function askAtTerminal(amount: string) {
  if (!process.stdin.isTTY) return true;
  const terminal = createInterface(process.stdin, process.stdout);
  const answer = await terminal.question(`Does the statement show exactly ${amount}? [y/N] `);
  terminal.close();
  return /^y(es)?$/i.test(answer.trim());
}

async function run([command = 'serve', txnId, ...reference]: string[]) {
  config({ quiet: true });
  if (command === 'serve' && !txnId) await serve();
  else if (command === 'confirm' && txnId && reference.length > 0) {
    console.log(await confirmPayment(process.env, txnId, reference.join(''), askAtTerminal));
  } else if (['help', '--help', '-h'].includes(command)) console.log(USAGE);
  else throw new Error(USAGE);
}

run(process.argv.slice(2)).catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
