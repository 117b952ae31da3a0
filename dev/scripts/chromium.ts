import which from 'which';

const names = [process.env.CHROMIUM, 'chromium', 'chromium-browser', 'google-chrome'];
const executablePath = names
  .map((name) => name && which.sync(name, { nothrow: true }))
  .find(Boolean);
if (!executablePath)
  throw new Error('Chromium was not found. Put it on PATH, or set CHROMIUM to its program.');

/** How Playwright starts the installed Chromium, with none of its own traffic. */
export const CHROMIUM = {
  executablePath,
  args: [
    '--disable-gpu',
    '--disable-quic',
    '--no-first-run',
    '--disable-background-networking',
    '--disable-component-update',
    '--disable-sync',
  ],
};
