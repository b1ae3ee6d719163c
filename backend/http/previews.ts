import type { Endpoint } from '@prumo/core/contracts/endpoint';
import { previewOf } from '@prumo/core/contracts/previews/effect';
import { Refusal } from '@prumo/core/contracts/refusal';
import * as z from 'zod';
import type { Actor } from '../services/actor';
import type { Context } from '../services/context';
import { preview } from '../services/previews/preview';
import type { Route } from './route';

const dryRunOf = ({ query }: { query?: unknown }) =>
  (query as { dryRun?: unknown } | undefined)?.dryRun;

/** It settles everyone whom the change reaches, so its work grows with the company. */
export const isPreview = (call: { query?: unknown }) => dryRunOf(call) === true;

/** A call that ignored `dryRun` would save what was only meant to be tried. */
export function assertCanPreview({ query }: Endpoint, request: { query?: unknown }) {
  if (dryRunOf(request) === undefined) return;
  if (query instanceof z.ZodObject && 'dryRun' in query.shape) return;
  throw new Refusal('no_preview', { field: 'dryRun' });
}

/** The same route, which given `?dryRun=true` saves nothing and adds the `effect` to its answer. */
export const withPreview = (route: Route): Route => ({
  endpoint: previewOf(route.endpoint),
  handle: (call: { context: Context; actor: Actor; query: unknown }) =>
    isPreview(call)
      ? preview(call.context, (context) => route.handle({ ...call, context }))
      : route.handle(call),
});
