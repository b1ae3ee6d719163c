import { getPriority, setPriority } from 'node:os';
import { Readable } from 'node:stream';
import { parentPort, workerData, type MessagePort } from 'node:worker_threads';
import { pino } from 'pino';
import { routes } from '../controllers/index';
import { refusalFor } from '../http/errors';
import { jsonOf } from '../http/json';
import { loggingOptions } from '../http/logging';
import type { Route } from '../http/route';
import { startWorker } from '../jobs/worker';
import { closeDatabases, openContext } from '../services/context';
import type { Download } from '../plumbing/download';
import { adaptersFor } from '../services/external/adapters';
import type { Settings } from '../settings';
import type { AnswerHead, Order, Step } from './messages';

const NICENESS = 5;

// On Linux this holds for this thread and those it starts, so punches get a busy core first.
setPriority(Math.max(getPriority(), NICENESS));

const settings = workerData as Settings;
const context = openContext(settings, adaptersFor(settings), pino(loggingOptions(settings).logger));
const worker = settings.PROCESS_ROLE === 'api' ? undefined : startWorker(context);

// The job queue can leak one when its connections are cut, and punches must not stop for that.
process.on('unhandledRejection', (err) => context.log.error({ err }, 'Background work failed'));

async function* partsOf(
  route: Route,
  call: Order['call'],
): AsyncGenerator<AnswerHead | Buffer, void, void> {
  const upload = call.upload && { ...call.upload, content: Buffer.from(call.upload.content) };
  const answer = await route.handle({ ...call, context, upload });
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
  const parts = partsOf(route, call);
  const failure = (error: Error): Step => {
    const request = {
      query: call.query,
      log: context.log,
      routeOptions: { url: `/api${route.endpoint.path}` },
    };
    const { code, values } = refusalFor(error, request);
    return { code, values };
  };
  port.on(
    'message',
    () =>
      void parts
        .next()
        .catch(failure)
        .then((step) => port.postMessage(step)),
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
