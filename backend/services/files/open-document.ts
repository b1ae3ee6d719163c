import type { Actor } from '../actor';
import { appendToLog, type LoggedChange } from '../change-log/write';
import type { Context } from '../context';
import { signedFileUrl } from './signed-urls';

/** The one way to a document's link, so that every opening is logged. The caller checks access. */
export async function openDocument(
  context: Context,
  actor: Actor,
  { id, contentType }: { id: string; contentType: string },
  about: Pick<LoggedChange, 'employeeId' | 'from' | 'to'>,
) {
  await context.db.transaction((tx) =>
    appendToLog(tx, actor, [{ subject: 'document', action: 'opened', subjectId: id, ...about }]),
  );
  return { url: signedFileUrl(context, id, 'full'), contentType };
}
