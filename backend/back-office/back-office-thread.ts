import { getPriority, setPriority } from 'node:os';
import { Readable } from 'node:stream';
import { parentPort, workerData, type MessagePort } from 'node:worker_threads';
import { onlyReads } from '@prumo/core/contracts/endpoint';
import { routes } from '../controllers/index';
import { untilAbandoned } from '../data/database';
import { refusalFor } from '../http/errors';
import { jsonOf } from '../http/json';
import { createLogger } from '../http/logging';
import { isPreview } from '../http/previews';
import type { Route } from '../http/route';
import { startWorker } from '../jobs/worker';
import { closeDatabases, openContext } from '../services/context';
import type { Download } from '../plumbing/download';
import { adaptersFor } from '../services/external/adapters';
import type { Settings } from '../settings';
import type { AnswerHead, Order, Request, Step } from './messages';
import { inTurn } from './turns';

const NICENESS = 5;

// On Linux this holds for this thread and those it starts, so punches get a busy core first.
setPriority(Math.max(getPriority(), NICENESS));

const settings = workerData as Settings;
const context = openContext(settings, adaptersFor(settings), createLogger(settings));
const worker = settings.PROCESS_ROLE === 'api' ? undefined : startWorker(context);

// One call's stray failure must not end the thread under all the others.
process.on('unhandledRejection', (err) => context.log.error({ err }, 'Background work failed'));

/** Work that only reads stops when it is abandoned. A change that has begun is finished. */
function answerCall(route: Route, call: Order['call'], abandoned: AbortSignal) {
  const mayStop = onlyReads(route.endpoint) || isPreview(call);
  return inTurn(route.endpoint, call, async () => {
    abandoned.throwIfAborted();
    return await route.handle({
      ...call,
      context: mayStop ? { ...context, db: untilAbandoned(context.db, abandoned) } : context,
      upload: call.upload && { ...call.upload, content: Buffer.from(call.upload.content) },
    });
  });
}

async function* partsOf(
  route: Route,
  call: Order['call'],
  abandoned: AbortSignal,
): AsyncGenerator<AnswerHead | Buffer, void, void> {
  const answer = await answerCall(route, call, abandoned);
  const { download, response } = route.endpoint;
  if (!download) return yield { json: response && jsonOf(response, answer) };
  const { content, ...file } = answer as Download;
  if (!(content instanceof Readable)) return yield { file, content };
  // It may fail before its first chunk is asked for. Reading then throws that error.
  content.on('error', () => {});
  try {
    yield { file };
    yield* content as AsyncIterable<Buffer>;
  } finally {
    content.destroy();
  }
}

function serve({ route: place, call }: Order, port: MessagePort) {
  const route = routes[place];
  if (!route) throw new Error('The threads have different routes');
  const abandonment = new AbortController();
  const parts = partsOf(route, call, abandonment.signal);
  const failure = (error: Error): Step => {
    if (abandonment.signal.aborted) return { code: 'server_error', values: {} };
    const request = {
      query: call.query,
      log: context.log,
      routeOptions: { url: `/api${route.endpoint.path}` },
    };
    const { code, values } = refusalFor(error, request);
    return { code, values };
  };
  const sendNext = async () => port.postMessage(await parts.next().catch(failure));
  port.on('message', (request: Request) =>
    request === 'next' ? void sendNext() : abandonment.abort(),
  );
  port.once('close', () => void parts.return().catch(failure));
}

async function stop() {
  await worker?.stop();
  await closeDatabases(context);
  context.mailer.close();
  // Inside a thread, this ends only the thread.
  process.exit();
}

parentPort?.on('message', (message: 'stop' | { order: Order; port: MessagePort }) =>
  message === 'stop' ? void stop() : serve(message.order, message.port),
);
