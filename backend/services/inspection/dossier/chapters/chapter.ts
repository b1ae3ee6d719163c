import type { Instant } from '@prumo/core/time/units';
import type { Mirror } from '../../mirror/draw-mirror';
import { dateAndTime } from '../../mirror/wording';
import type { List } from '../draw-list';
import type { DossierRecords } from '../write-dossier';

export type Dossier = Mirror & DossierRecords;

/** Like the mirror, it is in Portuguese whoever asks for it. */
export interface Chapter {
  title: string;
  intro: string;
  lists: List[];
}

/** Who and when, on a line each. */
export const stamp = ({ facts }: Dossier, name: string | null, at: Date | Instant | null) =>
  [name, at && dateAndTime(Number(at), facts.zone)].filter(Boolean).join('\n');
