import { companies } from './support/companies';
import { describeIn, signInAs, test } from './support/fixtures';
import { addressesOf, stopsOf, tours } from './support/itinerary';

for (const { role, company, ...look } of tours) {
  describeIn(look, () => {
    test(`${role}, ${company} company`, async ({ page, server, walk }) => {
      const { email, ...ids } = await companies[company](server, role);
      await signInAs(page, email);
      await walk.visit(addressesOf(stopsOf[role], ids));
    });
  });
}
