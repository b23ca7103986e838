const { existsSync } = require('node:fs');
const { delimiter, join } = require('node:path');

const findOnPath = (name) =>
  (process.env.PATH ?? '')
    .split(delimiter)
    .map((folder) => join(folder, name))
    .find((file) => existsSync(file));

/** CHROME_PATH, a Chromium or Chrome of this computer, or the one that Playwright downloaded. */
function findBrowser() {
  if (process.env.CHROME_PATH) return process.env.CHROME_PATH;
  return [
    ...['chromium', 'chromium-browser', 'google-chrome', 'google-chrome-stable'].map(findOnPath),
    '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
    require('@playwright/test').chromium.executablePath(),
  ].find((file) => file && existsSync(file));
}

module.exports = { findBrowser, findOnPath };
