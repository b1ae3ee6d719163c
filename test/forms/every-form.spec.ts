import { expect, signIn, test } from '../e2e/support/fixtures';
import { expectToActOnce } from '../e2e/support/lost-replies';
import { isAddress } from '../e2e/support/steps';
import { foundCompany } from '../support/company';
import { accessForms } from './tables/access';
import { accountForms } from './tables/accounts';
import { agreementForms } from './tables/agreements';
import { branchForms } from './tables/branches';
import { clockForms } from './tables/clocks';
import { closingForms } from './tables/closing';
import { deputyForms } from './tables/deputies';
import { hoursForms } from './tables/hours';
import { employmentForms, peopleForms, setupForms } from './tables/records';
import { rosterForms } from './tables/rosters';
import { vacationForms } from './tables/vacations';

// A table's rows run in order, starting as an admin.
const tables = {
  hours: hoursForms,
  people: peopleForms,
  accounts: accountForms,
  setup: setupForms,
  employment: employmentForms,
  access: accessForms,
  rosters: rosterForms,
  closing: closingForms,
  agreements: agreementForms,
  branches: branchForms,
  clocks: clockForms,
  vacations: vacationForms,
  deputies: deputyForms,
};

for (const [subject, formsOf] of Object.entries(tables)) {
  test(`each form about ${subject} acts once, pressed twice and with its reply lost`, async ({
    page,
    server,
  }, testInfo) => {
    const company = await foundCompany(server);
    const me = await company.addUser({ name: 'Zilda Nunes', role: 'admin' });
    const forms = await formsOf({ server, company, me });
    await signIn(page, me.email);

    // After a row fails, the table goes on from the next one that opens an address.
    let isAstray = false;
    for (const [name, row] of Object.entries(forms)) {
      const [[firstStep]] = row;
      if (isAstray && !isAddress(firstStep)) continue;
      try {
        await test.step(name, () => expectToActOnce(page, row));
        isAstray = false;
      } catch (error) {
        isAstray = true;
        expect.soft(error.message, name).toBeUndefined();
        await page.screenshot({ path: testInfo.outputPath(`${name}.png`) });
      }
    }
  });
}
