import AxeBuilder from '@axe-core/playwright';
import { expect } from '@playwright/test';
import { button } from '../../e2e/support/fixtures';
import {
  findOverlaps,
  findWrappedLabels,
  isAtRest,
  measureControls,
  readTexts,
  scaleText,
} from './in-page';

const TOUCH_TARGET = 48;

const leaks = {
  'an ISO date': /(?<![\w/-])20\d\d-(0[1-9]|1[0-2])\b/,
  'a missing value': /\b(undefined|null|NaN|Infinity|Invalid Date)\b|\[object |\{\{/,
  'a raw key or enum value': /\b[a-z]+(_[a-z]+|[A-Z][a-z]+)+\b|^[a-z]+\.[a-z]+$/,
  'a raw status':
    /^(pending|approved|rejected|cancelled|planned|open|closed|signed|valid|annulled|employee|manager|admin|national|gps|nfc|qr|daily|adjustment|payout|justification|correction|absence)$/,
};

/** React Native for Web says so once a page: Paper asks for a driver that only phones have. */
const NO_NATIVE_DRIVER = 'Animated: `useNativeDriver` is not supported';

const brief = (text) => JSON.stringify(text.slice(0, 60));

function textFaults({ text, cut }) {
  const leaked = Object.keys(leaks).filter((kind) => leaks[kind].test(text));
  return [...leaked, ...(cut ? ['cut off'] : [])].map((fault) => `${fault}: ${brief(text)}`);
}

async function smallControls(page) {
  return (await page.evaluate(measureControls))
    .filter(({ width, height }) => Math.min(width, height) < TOUCH_TARGET)
    .map(({ name, width, height }) => `a control of ${width} by ${height}: ${brief(name)}`);
}

async function axeFaults(page) {
  // Left alone, the builder sends and compiles its megabyte of source twice for every check.
  const axeSource = (await page.evaluate(() => 'axe' in window)) ? 'void 0' : undefined;
  const axe = new AxeBuilder({ page, axeSource })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] });
  return (await axe.analyze()).violations
    .filter(({ impact }) => ['serious', 'critical'].includes(impact))
    .map(({ id, nodes }) => `axe ${id}: ${nodes[0].html.replace(/ (class|style)="[^"]*"/g, '')}`);
}

/** Waits until no call is under way and nothing spins or moves. */
function watchActivity(page) {
  const calls = new Set();
  page.on(
    'request',
    (call) => /\/api\/|\.js$/.test(call.url()) && !/worker/.test(call.url()) && calls.add(call),
  );
  page.on('requestfinished', (call) => calls.delete(call));
  page.on('requestfailed', (call) => calls.delete(call));
  // A reload drops the calls under way, which may then never report their end.
  page.on('domcontentloaded', () => calls.clear());
  const spinners = page.getByRole('progressbar', { name: /^(Loading|Carregando)/ });
  const isIdle = async () =>
    (await page.evaluate(isAtRest)) && (await spinners.count()) + calls.size === 0;
  return () =>
    expect.poll(async () => (await isIdle()) && isIdle(), { intervals: [100] }).toBe(true);
}

/** Collects faults instead of stopping at the first, and leaves a picture of all that it saw. */
export function createInspector(page, textScale, testInfo) {
  const faults = [];
  const logged = [];
  const settle = watchActivity(page);
  page.on('console', (message) => {
    if (
      ['error', 'warning'].includes(message.type()) &&
      !message.text().startsWith(NO_NATIVE_DRIVER)
    )
      logged.push(`console: ${message.text()} ${message.location().url}`);
  });

  /**
   * With `failingCalls`, Chromium's own line about each call that failed is expected. `subject` is
   * waited for, and brought into the picture.
   */
  async function inspect(name, { failingCalls = false, subject = undefined } = {}) {
    await subject?.waitFor();
    await settle();
    await page.evaluate(scaleText, textScale);
    // Fields measure their labels again.
    if (textScale > 1) await settle();
    await subject?.evaluate((element) => element.scrollIntoView({ block: 'center' }));
    await page.screenshot({ path: testInfo.outputPath(`${name}.png`) });
    const found = [
      ...(await page.evaluate(readTexts)).flatMap(textFaults),
      ...(await page.evaluate(findOverlaps)).map(
        (pair) => `overlap: ${pair.map(brief).join(' and ')}`,
      ),
      ...(await smallControls(page)),
      ...(textScale === 1 ? await page.evaluate(findWrappedLabels) : []).map(
        (label) => `a label that a phone would shorten: ${brief(label)}`,
      ),
      ...(await axeFaults(page)),
      ...((await page.locator('[role=main]:visible').count()) === 1
        ? []
        : ['not one main landmark']),
      ...logged.splice(0).filter((line) => !(failingCalls && line.includes('Failed to load'))),
    ];
    for (const fault of new Set(found)) faults.push(`${name}: ${fault}`);
    await page.evaluate(scaleText, 1);
  }

  /** Follows an address as the browser's Forward does, which spares starting the app again. */
  const open = (address) =>
    page.evaluate((to) => {
      history.pushState(null, '', to);
      dispatchEvent(new PopStateEvent('popstate'));
    }, address);

  async function visit(addresses) {
    for (const [name, address] of addresses) {
      await open(address);
      await inspect(name);
      const lost = /not found|não encontrada/.test(await page.title());
      const moved = new URL(page.url()).pathname !== address.split('?')[0];
      if (moved || lost !== name.startsWith('NotFound')) faults.push(`${name}: it did not open`);
    }
  }

  async function inspectDialog(name, opener) {
    const dialogs = page.locator('[aria-modal=true]');
    const control = button(page, opener).first();
    await control.waitFor();
    const alreadyOpen = await dialogs.count();
    await control.click();
    await expect(dialogs).toHaveCount(alreadyOpen + 1);
    await inspect(name);
    await page.keyboard.press('Escape');
    await expect(dialogs).toHaveCount(alreadyOpen);
  }

  return { faults, inspect, inspectDialog, open, settle, visit };
}
