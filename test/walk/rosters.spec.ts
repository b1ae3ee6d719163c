import { button } from '../e2e/support/fixtures';
import { foundCompany, STANDARD_SHIFT } from '../support/company';
import { describeIn, signInAs, test } from './support/fixtures';
import { extremeLooks } from './support/itinerary';

const NAMES = [
  'Bianca Teixeira',
  'Gustavo Paiva',
  'Rafael dos Santos Albuquerque Neto',
  'Iara Monteiro',
  'Otávio Mendes',
  'Priscila Rocha',
];

async function rosteredShop(server) {
  const company = await foundCompany(server);
  const { admin, team } = company;
  const late = {
    weekDays: [0, 1, 2, 3, 6],
    start: '13:00',
    breakStart: '17:00',
    breakEnd: '18:00',
    end: '22:00',
  };
  const shifts = [await company.addShift(STANDARD_SHIFT), await company.addShift(late)];
  const me = await company.addUser({ name: 'Zilda Nunes', role: 'admin', shiftId: shifts[0].id });
  const people = await Promise.all(
    NAMES.map((name, index) => company.addUser({ name, shiftId: shifts[index % 2].id })),
  );
  await admin.post('/holidays', { date: '2027-05-27', name: 'Corpus Christi', scope: 'national' });
  await admin.post('/vacations', {
    employeeId: people[3].id,
    start: '2027-05-10',
    end: '2027-05-19',
    status: 'approved',
  });
  const path = `/rosters/${team.id}/2027-05`;
  await admin.request('PUT', path, { needs: [{ byWeekday: [4, 4, 4, 4, 5, 6, 6] }] });
  await admin.post(`${path}/solve`);
  await server.runJobs();
  await admin.post(`${path}/publish`);
  const swap = { kind: 'swap', date: '2027-04-13' };
  await people[1].client.post('/plan-requests', { ...swap, colleagueId: me.id });
  const { id } = await people[0].client.post('/plan-requests', {
    ...swap,
    colleagueId: people[5].id,
  });
  await people[5].client.post(`/plan-requests/${id}/answer`, { accepted: true });
  return { me, people };
}

for (const look of extremeLooks) {
  describeIn(look, () => {
    test('a roster and its dialogs', async ({ page, server, walk, say }) => {
      const { me, people } = await rosteredShop(server);
      await signInAs(page, me.email);
      await walk.open('/roster?month=2027-05');
      await walk.inspect('published');
      await walk.inspectDialog('needs', say('People per day', 'Pessoas por dia'));
      await walk.inspectDialog('copy', say('Copy', 'Copiar'));
      if (look.width > 1000) await button(page, say('Week', 'Semana')).click();
      await button(page, say(/^Saturday, 1 May/, /^Sábado, 1 de maio/)).click();
      await walk.inspect('day');
      await walk.inspectDialog('cover', say('Who can cover?', 'Quem pode cobrir?'));
      await page.keyboard.press('Escape');
      await page.getByRole('checkbox', { name: say('Work', 'Trabalho') }).click();
      await button(page, /^Bianca Teixeira, .* 1 ma/i).click();
      await walk.inspect('week');
      await walk.inspectDialog('publish', say('Publish', 'Publicar'));
      await page.getByRole('checkbox', { name: say('On call', 'Sobreaviso') }).click();
      await walk.inspect('on-call');
      await page.keyboard.press('Escape');

      await walk.open(`/days/${people[0].id}/2027-04-11`);
      await walk.inspectDialog(
        'rest-day-work',
        say('Change the planned hours', 'Alterar a jornada prevista'),
      );
      await walk.open('/approvals');
      await walk.inspect('swap-to-approve');
      await walk.open('/my-schedule');
      await walk.inspect('swap-to-accept');
      await walk.inspectDialog('ask', say('Ask for a day off or swap', 'Solicitar folga ou troca'));
      await walk.open('/shifts/edit');
      await page
        .getByRole('switch', { name: say('Rotating days off', 'Folgas em revezamento') })
        .click();
      await walk.inspect('rotation', {
        subject: button(page, say('Add a week', 'Mais uma semana')),
      });
    });
  });
}
