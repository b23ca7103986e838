import type { Page } from '@playwright/test';

/** An init script that counts the page's calls to SQLite's worker, and the answers. */
export const COUNT_DATABASE_CALLS = `{
  const calls = (globalThis.databaseCalls = { made: 0, answered: 0 });
  const countAnswer = () => calls.answered++;
  const post = Worker.prototype.postMessage;
  Worker.prototype.postMessage = function (...message) {
    calls.made++;
    this.addEventListener('message', countAnswer);
    post.apply(this, message);
  };
}`;

/** A draft is stored a moment after the key, which nothing on screen shows. This waits until the database is at rest. */
export const allStored = (page: Page) =>
  page.evaluate(async () => {
    const calls = globalThis.databaseCalls;
    for (let before; before !== calls.made || calls.answered < calls.made;) {
      before = calls.made;
      await new Promise((resolve) => setTimeout(resolve, 50));
    }
  });
