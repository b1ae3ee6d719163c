import { on, once } from 'node:events';
import { Readable } from 'node:stream';
import { setTimeout as sleep } from 'node:timers/promises';
import { MessageChannel, Worker } from 'node:worker_threads';
import { Refusal } from '@prumo/core/contracts/refusal';
import { routes } from '../controllers/index';
import { ReadyJson } from '../http/json';
import { createLogger, logOutput } from '../http/logging';
import type { Closable, Route } from '../http/route';
import type { Settings } from '../settings';
import type { AnswerHead, Order, Request, Step } from './messages';

const RESTART_PAUSE_MS = 500;

function startThread(settings: Settings) {
  const thread = new Worker(new URL('./back-office-thread.js', import.meta.url), {
    workerData: settings,
    // Under the default limits, garbage gathers to several times what is in use.
    resourceLimits: { maxYoungGenerationSizeMb: 24, maxOldGenerationSizeMb: 1024 },
    // Node's own forwarding ends for good at the first write that fails.
    stdout: true,
  });
  thread.stdout.on('data', logOutput.write);
  return thread;
}

/** A thread that dies, as from lack of memory, fails the calls that it held and is replaced. */
function keepThreadRunning(settings: Settings) {
  const log = createLogger(settings);
  let stopping = false;
  const start = (): Worker =>
    startThread(settings)
      .on('error', (err) => log.error({ err }, 'The back office died and is being replaced'))
      .once('exit', () => {
        if (!stopping) current = sleep(RESTART_PAUSE_MS).then(start);
      });
  let current = Promise.resolve(start());
  return {
    current: () => current,
    stop: async () => {
      stopping = true;
      const thread = await current;
      thread.postMessage('stop');
      await once(thread, 'exit');
    },
  };
}

/** Each part is asked for, so a slow reader slows the work and one who leaves ends it. */
async function* partsOf(thread: Worker, order: Order, onClose: Closable['onClose']) {
  const { port1: ours, port2: port } = new MessageChannel();
  const ask = (request: Request) => ours.postMessage(request);
  try {
    thread.postMessage({ order, port }, [port]);
    onClose(() => ask('abandon'));
    ask('next');
    for await (const [step] of on(ours, 'message', { close: ['close'] }) as AsyncIterable<[Step]>) {
      if ('code' in step) throw new Refusal(step.code, step.values);
      if (step.done) return;
      yield step.value;
      ask('next');
    }
    throw new Error('The back office stopped during the call');
  } finally {
    ours.close();
  }
}

async function answerFrom(parts: ReturnType<typeof partsOf>) {
  const head = (await parts.next()).value as AnswerHead;
  if ('file' in head && !head.content) return { ...head.file, content: Readable.from(parts) };
  await parts.return();
  if ('file' in head) return { ...head.file, content: head.content };
  return head.json && new ReadyJson(head.json);
}

/**
 * A second thread, for the jobs and for calls whose work grows with the company. However long
 * they compute or collect garbage, the request loop stays free for punches.
 */
export function openBackOffice(settings: Settings) {
  const thread = keepThreadRunning(settings);
  return {
    /** The same route, with its checks left here and its handler run on that thread. */
    takeOver: (route: Route): Route => ({
      ...route,
      async handle({ onClose, ...call }: Closable) {
        const order = { route: routes.indexOf(route), call: { ...call, context: null } };
        return answerFrom(partsOf(await thread.current(), order, onClose));
      },
    }),
    /** Finishes the jobs in hand. */
    stop: thread.stop,
  };
}

export type BackOffice = ReturnType<typeof openBackOffice>;
