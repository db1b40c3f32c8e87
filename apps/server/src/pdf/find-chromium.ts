import which from 'which';

const INSTALLED_BROWSERS = [
  'chromium',
  'chromium-browser',
  'google-chrome',
  'google-chrome-stable',
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
  'C:\\Program Files\\Google\\Chrome\\Application\\chrome.exe',
];

/** The browser executable for PDFs, tests and benchmarks: CHROMIUM_PATH, else an installed one. */
export function findChromium(): string {
  const configuredPath = process.env.CHROMIUM_PATH;
  for (const candidate of configuredPath ? [configuredPath] : INSTALLED_BROWSERS) {
    const executablePath = which.sync(candidate, { nothrow: true });
    if (executablePath !== null) return executablePath;
  }
  throw new Error(
    'Chromium was not found. Install Chromium or Chrome, or set CHROMIUM_PATH to its executable.',
  );
}
