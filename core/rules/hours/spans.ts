import { MINUTE_MS, type Instant, type Minutes } from '../../time/units';

/** A stretch of time that includes its start and not its end. Lists are in order and disjoint. */
export interface Span {
  start: Instant;
  end: Instant;
}

export const wholeMinuteOf = (instant: Instant): Instant =>
  Math.floor(instant / MINUTE_MS) * MINUTE_MS;

export const minutesBetween = (start: Instant, end: Instant): Minutes => (end - start) / MINUTE_MS;

export const lengthOf = (spans: readonly Span[]): Minutes =>
  spans.reduce((total, { start, end }) => total + minutesBetween(start, end), 0);

/** From the first start to the last end. */
export function extentOf(spans: readonly Span[]): Span | null {
  const first = spans[0];
  const last = first && spans[spans.length - 1];
  return first && last ? { start: first.start, end: last.end } : null;
}

/** Zero inside the span. */
export const distanceTo = ({ start, end }: Span, instant: Instant): Minutes =>
  Math.max(0, start - instant, instant - end) / MINUTE_MS;

export function overlapOf(spans: readonly Span[], others: readonly Span[]): Minutes {
  let total = 0;
  for (const span of spans) {
    for (const other of others) {
      total += Math.max(0, Math.min(span.end, other.end) - Math.max(span.start, other.start));
    }
  }
  return total / MINUTE_MS;
}

function withoutOne(spans: readonly Span[], cut: Span): readonly Span[] {
  const rest: Span[] = [];
  for (const { start, end } of spans) {
    if (start < Math.min(end, cut.start)) rest.push({ start, end: Math.min(end, cut.start) });
    if (Math.max(start, cut.end) < end) rest.push({ start: Math.max(start, cut.end), end });
  }
  return rest;
}

export const without = (spans: readonly Span[], cuts: readonly Span[]): readonly Span[] =>
  cuts.reduce(withoutOne, spans);

export const within = (spans: readonly Span[], bounds: readonly Span[]): readonly Span[] =>
  bounds.length === 0 ? [] : without(spans, without(spans, bounds));

export const longestOf = (spans: readonly Span[]): Minutes =>
  spans.reduce((longest, { start, end }) => Math.max(longest, minutesBetween(start, end)), 0);

/** First with second, third with fourth. An odd one out is left over. */
export function pairUp(instants: readonly Instant[]): Span[] {
  const spans: Span[] = [];
  let start: Instant | null = null;
  for (const instant of instants) {
    if (start !== null) spans.push({ start, end: instant });
    start = start === null ? instant : null;
  }
  return spans;
}

export function edgesOf(spans: readonly Span[]): Instant[] {
  const edges: Instant[] = [];
  for (const { start, end } of spans) edges.push(start, end);
  return edges;
}

export function gapsIn(spans: readonly Span[]): Span[] {
  const gaps: Span[] = [];
  let before: Span | undefined;
  for (const span of spans) {
    if (before) gaps.push({ start: before.end, end: span.start });
    before = span;
  }
  return gaps;
}
