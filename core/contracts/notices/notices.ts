import * as z from 'zod';
import { endpoint } from '../endpoint';
import * as field from '../fields';
import { pageOf, pageQuery } from '../paging';

const notice = z.object({
  id: z.string(),
  /** Such as `request_decided`. The list is open, so an older app still shows a newer kind. */
  kind: z.string(),
  tone: z.enum(['primary', 'success', 'warning', 'danger']),
  /** Both are in the caller's language. */
  title: z.string(),
  text: z.string(),
  /** What a reviewer wrote to the person. */
  comment: z.string().nullable(),
  /** The screen that it opens, as an address of the app. */
  link: z.object({ label: z.string(), path: z.string() }),
  createdAt: z.string(),
  readAt: z.string().nullable(),
});
export type Notice = z.infer<typeof notice>;

export const listNotices = endpoint({
  method: 'GET',
  path: '/me/notices',
  summary: 'The caller’s notices that are still true, newest first',
  access: 'own-data:use',
  query: pageQuery.extend({ unread: field.flag.optional() }),
  response: pageOf(notice),
});

export const countUnreadNotices = endpoint({
  method: 'GET',
  path: '/me/notices/count',
  summary: 'How many of the caller’s notices are unread',
  access: 'own-data:use',
  response: z.object({ count: z.number() }),
});

export const markNoticesRead = endpoint({
  method: 'POST',
  path: '/me/notices/read',
  summary: 'Mark the caller’s notices as read: those named, those up to a moment, or all',
  access: 'own-data:use',
  body: z.object({ ids: z.array(field.id).max(500).optional(), upTo: field.instant.optional() }),
});
