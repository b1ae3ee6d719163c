import * as z from 'zod';
import type { Action } from '../rules/access';
import { endpoint } from './endpoint';
import { pageOf } from './paging';

interface RecordKind<Path, Item, Query, Create, Change> {
  path: Path;
  /** Singular, for the summaries: `a team`. */
  noun: string;
  access: { list: Action; read: Action; write: Action };
  record: Item;
  query: Query;
  create: Create;
  change: Change;
  previewable?: true;
}

export const setupAccess = {
  list: 'setup:read',
  read: 'setup:read',
  write: 'setup:write',
} as const;

/** Any of a record's fields, or `active` to deactivate or reactivate it. Nothing is deleted. */
export const changeOf = <Shape extends z.ZodRawShape>(fields: z.ZodObject<Shape>) =>
  fields.extend({ active: z.boolean() }).partial();

/** The four calls behind an admin list and its editor. */
export function recordEndpoints<
  Path extends string,
  Item extends z.ZodType,
  Query extends z.ZodType,
  Create extends z.ZodType,
  Change extends z.ZodType,
>(kind: RecordKind<Path, Item, Query, Create, Change>) {
  const { path, noun, access, record: response, previewable } = kind;
  const one = `${path}/:id` as const;
  return {
    list: endpoint({
      method: 'GET',
      path,
      summary: `Find ${noun}`,
      access: access.list,
      query: kind.query,
      response: pageOf(response),
    }),
    get: endpoint({
      method: 'GET',
      path: one,
      summary: `Read ${noun}`,
      access: access.read,
      response,
    }),
    create: endpoint({
      method: 'POST',
      path,
      summary: `Create ${noun}`,
      access: access.write,
      body: kind.create,
      previewable,
      response,
      status: 201,
    }),
    update: endpoint({
      method: 'PATCH',
      path: one,
      summary: `Change, deactivate or reactivate ${noun}`,
      access: access.write,
      body: kind.change,
      previewable,
      response,
    }),
  };
}
