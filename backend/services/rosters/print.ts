import type { RosterKey } from '@prumo/core/contracts/rosters/rosters';
import type { Download } from '../../plumbing/download';
import { renderPdf } from '../../plumbing/pdf/render';
import type { Actor } from '../actor';
import { readCompany } from '../company/companies';
import type { Context } from '../context';
import type { drawRoster } from './draw-roster';
import { readRoster } from './read';

const FILE_NAME = { pt: 'escala', en: 'roster' };

export async function printMonth({ db }: Context, actor: Actor, key: RosterKey): Promise<Download> {
  const { language, today } = actor;
  const roster = await readRoster(db, actor, key);
  const { name: companyName } = await readCompany(db, actor.companyId);
  return {
    filename: `${FILE_NAME[language]}-${key.month}.pdf`,
    contentType: 'application/pdf',
    content: await renderPdf<typeof drawRoster>('roster', { roster, companyName, language, today }),
  };
}
