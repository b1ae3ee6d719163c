// Loaded ahead of the release. On SIGUSR2 its back office fills its own heap.
import process from 'node:process';
import { BroadcastChannel, isMainThread, workerData } from 'node:worker_threads';

const channel = new BroadcastChannel('exhaust').unref();
if (isMainThread) process.on('SIGUSR2', () => channel.postMessage('now'));
if (workerData?.DATABASE_URL) {
  channel.onmessage = () => {
    // Node lends a full thread 16 MB to end in. A larger step can pass that, and abort the process.
    for (const held = []; ;) held.push(Array(100_000).fill(0));
  };
}
