import { once } from 'node:events';
import { Readable } from 'node:stream';
import { MessageChannel, Worker } from 'node:worker_threads';
import { Refusal } from '@prumo/core/contracts/refusal';
import { routes } from '../controllers/index';
import { ReadyJson } from '../http/json';
import type { Route } from '../http/route';
import type { Settings } from '../settings';
import type { AnswerHead, Order, Step } from './messages';

/**
 * A second thread, for the jobs and for calls whose work grows with the company. However long
 * they compute or collect garbage, the request loop stays free for punches.
 */
export function openBackOffice(settings: Settings) {
  const thread = new Worker(new URL('./back-office-thread.js', import.meta.url), {
    workerData: settings,
    // Under the default limits, garbage gathers to several times what is in use.
    resourceLimits: { maxYoungGenerationSizeMb: 24, maxOldGenerationSizeMb: 1024 },
  });

  /** Each part is asked for, so a slow reader slows the work and one who leaves ends it. */
  async function* partsOf(order: Order) {
    const { port1: ours, port2: port } = new MessageChannel();
    try {
      thread.postMessage({ order, port }, [port]);
      for (;;) {
        ours.postMessage('next');
        const [step] = (await once(ours, 'message')) as [Step];
        if ('code' in step) throw new Refusal(step.code, step.values);
        if (step.done) return;
        yield step.value;
      }
    } finally {
      ours.close();
    }
  }

  async function answer(order: Order) {
    const parts = partsOf(order);
    const head = (await parts.next()).value as AnswerHead;
    if ('file' in head && !head.content) return { ...head.file, content: Readable.from(parts) };
    await parts.return();
    if ('file' in head) return { ...head.file, content: head.content };
    return head.json && new ReadyJson(head.json);
  }

  return {
    /** The same route, with its checks left here and its handler run on that thread. */
    takeOver: (route: Route): Route => ({
      ...route,
      handle: (call) => answer({ route: routes.indexOf(route), call: { ...call, context: null } }),
    }),
    /** Finishes the jobs in hand. */
    async stop() {
      thread.postMessage('stop');
      await once(thread, 'exit');
    },
  };
}

export type BackOffice = ReturnType<typeof openBackOffice>;
