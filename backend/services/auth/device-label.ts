import Bowser from 'bowser';

/** The phone app sends the user agent of its system's HTTP library. */
const phoneApps = [
  { agent: /^okhttp\//, label: 'Prumo · Android' },
  { agent: /^Prumo\/.* CFNetwork\//, label: 'Prumo · iOS' },
];

/** The parser's patterns take long on a long text. */
const LONGEST_AGENT = 256;

export function deviceLabelOf(userAgent = ''): string | null {
  const text = userAgent.slice(0, LONGEST_AGENT);
  if (!text) return null;
  const app = phoneApps.find(({ agent }) => agent.test(text));
  if (app) return app.label;
  const { browser, os } = Bowser.parse(text);
  return [browser.name, os.name].filter(Boolean).join(' · ') || null;
}
