import type { TagListener, TagReader } from '@prumo/frontend/services/devices/nfc/tag-reader';
import { PrinterError, type Printer } from '@prumo/frontend/services/devices/printer/printer';
import { untilAborted } from '@prumo/frontend/services/devices/until-aborted';
import { createStore } from 'zustand/vanilla';
import { readEscPos, type PrintedLine } from './read-esc-pos';

interface Bench {
  listener: TagListener | null;
  printerOn: boolean;
  slip: PrintedLine[] | null;
  spoken: string[];
  tone: string | null;
  vibration: string | null;
}

/** What the stand-ins last did, for the panel to show. */
export const bench = createStore<Bench>(() => ({
  listener: null,
  printerOn: true,
  slip: null,
  spoken: [],
  tone: null,
  vibration: null,
}));

export const standInTagReader: TagReader = {
  handsFree: true,
  state: () => Promise.resolve('on'),
  async listen(listener) {
    bench.setState({ listener });
    await untilAborted(listener.signal);
    if (bench.getState().listener === listener) bench.setState({ listener: null });
  },
};

const reachPrinter = () =>
  bench.getState().printerOn ? Promise.resolve() : Promise.reject(new PrinterError('unreachable'));

export const standInPrinter: Printer = {
  scan(onFound, signal) {
    if (bench.getState().printerOn) onFound({ id: 'stand-in', name: 'Stand-in printer' });
    return untilAborted(signal);
  },
  pair: reachPrinter,
  async print(_id, bytes) {
    await reachPrinter();
    bench.setState({ slip: readEscPos(bytes) });
  },
  disconnect: () => Promise.resolve(),
};
