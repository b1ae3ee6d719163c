import type { Actor } from '../actor';
import { appendToLog, type LoggedChange } from '../change-log/write';
import type { Context } from '../context';
import { signedFileUrl } from './signed-urls';

type About = Pick<LoggedChange, 'employeeId' | 'from' | 'to'>;

export const logOpening = (
  { db }: Context,
  actor: Actor,
  documents: { id: string }[],
  about: About,
) =>
  db.transaction((tx) =>
    appendToLog(
      tx,
      actor,
      documents.map(({ id }) => ({
        subject: 'document',
        action: 'opened',
        subjectId: id,
        ...about,
      })),
    ),
  );

/** The one way to a document's link, so that every opening is logged. The caller checks access. */
export async function openDocument(
  context: Context,
  actor: Actor,
  file: { id: string; contentType: string },
  about: About,
) {
  await logOpening(context, actor, [file], about);
  return { url: signedFileUrl(context, file.id, 'full'), contentType: file.contentType };
}
