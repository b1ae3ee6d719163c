import { test as base, expect } from '../../e2e/support/fixtures';
import { PASSWORD } from '../../support/company';
import { createInspector } from './inspector';

export const test = base.extend({
  textScale: [1, { option: true }],
  say: ({ locale }, use) =>
    use((english, portuguese) => (locale === 'pt-BR' ? portuguese : english)),
  async walk({ page, textScale }, use, testInfo) {
    const inspector = createInspector(page, textScale, testInfo);
    await use(inspector);
    expect(inspector.faults).toEqual([]);
  },
});

export function describeIn({ width, locale, colorScheme, textScale }, declareTests) {
  test.describe(`${width} ${locale} ${colorScheme} ${textScale * 100}%`, () => {
    test.use({ viewport: { width, height: 900 }, locale, colorScheme, textScale });
    declareTests();
  });
}

/** Works in either language. */
export async function signInAs(page, email) {
  await page.goto('/sign-in');
  const password = page.locator('input[type=password]');
  await page.getByRole('textbox').first().fill(email);
  await password.fill(PASSWORD);
  await password.press('Enter');
  await expect(password).toBeHidden();
}
