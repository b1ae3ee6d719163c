import { availableParallelism } from 'node:os';
import { extname } from 'node:path';
import { Piscina } from 'piscina';
import type { SignatureSpace } from './pdf-thread';
import type { TemplateData, TemplateName } from './templates';

/** One core is left to the request loop. */
export const PDF_THREADS = Math.min(4, Math.max(1, availableParallelism() - 1));

// A thread runs as this module does: bundled beside it in a release, otherwise from source.
const extension = extname(import.meta.url);

const threads = new Piscina<object, Uint8Array>({
  filename: new URL('./pdf-thread' + extension, import.meta.url).href,
  execArgv: extension === '.ts' ? ['--import', 'tsx'] : undefined,
  minThreads: 0,
  maxThreads: PDF_THREADS,
  idleTimeout: 300_000,
  // When the cores are all busy, punches and PostgreSQL come first.
  niceIncrement: 5,
});

/** Draws a template on another thread, so that no punch waits for a PDF. */
export async function renderPdf<Name extends TemplateName>(
  template: Name,
  data: TemplateData<Name>,
  space?: SignatureSpace,
): Promise<Buffer> {
  return Buffer.from(await threads.run({ template, data, space }));
}
