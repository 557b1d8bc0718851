import which from 'which';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'chrome'];

/** How Playwright starts the Chromium named in CHROMIUM_PATH, or the one on PATH. */
export const launchOptions = (...args) => {
  const executablePath =
    process.env.CHROMIUM_PATH ||
    NAMES.map(name => which.sync(name, {nothrow: true})).find(Boolean);
  if (!executablePath) {
    throw new Error(
      'Chromium was not found. Put it on PATH, or set CHROMIUM_PATH to its program file.',
    );
  }
  return {executablePath, args: ['--disable-gpu', '--disable-quic', ...args]};
};
