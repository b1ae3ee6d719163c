import which from 'which';

const MAC_PATHS = [
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
];

/** Playwright's launch options for the installed Chromium, with a generated camera picture. */
export function chromiumOptions(...extraArgs: string[]) {
  const executablePath = [
    process.env.CHROMIUM_PATH,
    'chromium',
    'chromium-browser',
    'google-chrome',
    ...MAC_PATHS,
  ]
    .map((name) => name && which.sync(name, { nothrow: true }))
    .find(Boolean);
  if (!executablePath)
    throw new Error('Chromium was not found. Put it on PATH, or set CHROMIUM_PATH.');
  return {
    executablePath,
    args: ['--use-fake-device-for-media-stream', '--disable-gpu', '--disable-quic', ...extraArgs],
  };
}
