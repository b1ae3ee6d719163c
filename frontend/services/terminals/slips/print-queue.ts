import { getSlipReceipt } from '@prumo/core/contracts/terminals/device';
import { createStore } from 'zustand/vanilla';
import { failureOf, type PrinterFailure } from '../../devices/printer/printer';
import { orNullAfter } from '../../timeout';
import { createSerialQueue } from '../../serial-queue';
import type { TerminalRuntime } from '../runtime';
import type { RecordedPunch } from '../record-punch';
import type { SlipPart } from './esc-pos';
import { provisionalSlip, receiptSlip } from './slips';

const SERVER_PATIENCE_MS = 2500;

/** Whoever punched before these has long walked away, and still has the receipt in the app. */
const MOST_UNPRINTED = 20;

interface PrintStatus {
  /** Oldest first. */
  unprinted: RecordedPunch[];
  failure: PrinterFailure | null;
}

/** Prints slips in the order of their punches, and remembers those that did not come out. */
export function createPrintQueue(
  runtime: TerminalRuntime,
  send: (slip: SlipPart[]) => Promise<void>,
) {
  const { outbox, call } = runtime.dependencies;
  const status = createStore<PrintStatus>(() => ({ unprinted: [], failure: null }));
  const inTurn = createSerialQueue();

  /** Null for a punch that the server has refused: nobody may hold a slip for it. */
  async function slipOf(punch: RecordedPunch) {
    const item = await outbox.outcomeOf(punch.id, SERVER_PATIENCE_MS).catch(() => null);
    const { config } = runtime.status.getState();
    if (item?.state === 'refused' || !config) return null;
    const receipt =
      item?.state === 'sent' &&
      (await orNullAfter(SERVER_PATIENCE_MS, call(getSlipReceipt, { params: { id: punch.id } })));
    return receipt ? receiptSlip(receipt) : provisionalSlip(config, punch);
  }

  /** Never fails. Slips wait for their NSR side by side, so a slow network delays a queue only once. */
  function print(punch: RecordedPunch): Promise<void> {
    const preparing = slipOf(punch);
    return inTurn(async () => {
      const slip = await preparing;
      if (slip) await send(slip);
    }).catch((error: unknown) =>
      status.setState(({ unprinted }) => ({
        unprinted: [...unprinted, punch].slice(-MOST_UNPRINTED),
        failure: failureOf(error),
      })),
    );
  }

  const discard = () => status.setState({ unprinted: [], failure: null });

  async function printAgain(): Promise<void> {
    const { unprinted } = status.getState();
    discard();
    await Promise.all(unprinted.map(print));
  }

  return { status, print, printAgain, discard };
}

export type PrintQueue = ReturnType<typeof createPrintQueue>;
