import which from 'which';

const MAC_PATHS = [
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
];

/** Chromium reads only the last such list, so this one repeats what is needed of Playwright's. */
const FEATURES_OFF = [
  // The address bar's hidden pages, which cost each new window over a second of CPU.
  ['WebUIOmniboxPopup', 'WebUIOmniboxAimPopup', 'WebUIOmniboxFullPopup'],
  // These call other hosts.
  [
    'AimEnabled',
    'MediaRouter',
    'NetworkTimeServiceQuerying',
    'OptimizationHints',
    'PreconnectToSearch',
  ],
  // These upset automation.
  [
    'AvoidUnnecessaryBeforeUnloadCheckSync',
    'AvoidCorsURLLoaderRestartOnRedirect',
    'DestroyProfileOnBrowserClose',
    'HttpsUpgrades',
    'LensOverlay',
    'PaintHolding',
  ],
].flat();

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
    args: [
      '--use-fake-device-for-media-stream',
      '--disable-gpu',
      '--disable-quic',
      `--disable-features=${FEATURES_OFF.join()}`,
      ...extraArgs,
    ],
  };
}
