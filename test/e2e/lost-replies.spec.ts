import { foundCompany } from '../support/company';
import { button, expect, shown, signIn, test } from './support/fixtures';
import { accountForms } from './support/forms/accounts';
import { agreementForms } from './support/forms/agreements';
import { deputyForms } from './support/forms/deputies';
import { clockForms } from './support/forms/clocks';
import { hoursForms } from './support/forms/hours';
import { peopleForms, setupForms } from './support/forms/records';
import { rosterForms } from './support/forms/rosters';
import { follow, inFront } from './support/forms/steps';
import { vacationForms } from './support/forms/vacations';
import { expectLostReply, loseNextReply, pressTwiceAtOnce } from './support/lost-replies';

// A table's rows run in order, starting as an admin: `name: [steps, button, text once it is done]`.
const tables = {
  accounts: accountForms,
  setup: setupForms,
  people: peopleForms,
  deputies: deputyForms,
  clocks: clockForms,
  hours: hoursForms,
  vacations: vacationForms,
  rosters: rosterForms,
  agreements: agreementForms,
};

for (const [subject, formsOf] of Object.entries(tables)) {
  test(`each form about ${subject} acts once, pressed twice and with its reply lost`, async ({
    page,
    server,
  }) => {
    const company = await foundCompany(server);
    const me = await company.addUser({ name: 'Zilda Nunes', role: 'admin' });
    const forms = await formsOf({ server, company, me });
    await signIn(page, me.email);

    for (const [name, [steps, label, outcome]] of Object.entries(forms)) {
      await test.step(name, async () => {
        await follow(page, steps);
        const submit = button(await inFront(page), label);
        const changes = await loseNextReply(page);
        await submit.dblclick();
        await expectLostReply(page);
        await pressTwiceAtOnce(submit);

        const once = { ...changes[0], succeeded: true };
        await expect.poll(() => changes).toEqual([once, once]);
        expect(once.key).toBeDefined();
        await expect(shown(page, outcome)).toBeVisible();
        await expect(shown(page, 'not be done twice')).toBeHidden({ timeout: 4000 });
      });
    }
  });
}
