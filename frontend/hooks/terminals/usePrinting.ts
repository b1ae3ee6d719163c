import { useCallback, useEffect, useMemo, useState } from 'react';
import { failureOf } from '../../services/devices/printer/printer';
import type {
  Printer,
  PrinterAddress,
  PrinterFailure,
} from '../../services/devices/printer/printer';
import type { TerminalRuntime } from '../../services/terminals/runtime';
import type { SlipPart } from '../../services/terminals/slips/esc-pos';
import { createPrintQueue } from '../../services/terminals/slips/print-queue';
import { useTerminalSettings } from '../../stores/terminal-settings';
import { useDevices } from '../useDevices';

export function useSendSlip() {
  const { printer } = useDevices();
  // Browsers have no printer, and are spared the encoder's code pages.
  const encoder = useMemo(
    () => printer && import('../../services/terminals/slips/esc-pos'),
    [printer],
  );
  return useCallback(
    async (slip: SlipPart[]) => {
      const { pairedPrinter, paperWidth } = useTerminalSettings.getState();
      if (!pairedPrinter || !encoder) return;
      await printer?.print(pairedPrinter.id, (await encoder).encodeSlip(slip, paperWidth));
    },
    [printer, encoder],
  );
}

export function usePrintQueue(runtime: TerminalRuntime) {
  const send = useSendSlip();
  return useMemo(() => createPrintQueue(runtime, send), [runtime, send]);
}

/** Scans while `scanning`; many phones cannot connect during a scan. */
export function useNearbyPrinters(printer: Printer, scanning: boolean) {
  const [nearby, setNearby] = useState<PrinterAddress[]>([]);
  const [failure, setFailure] = useState<PrinterFailure>();
  useEffect(() => {
    if (!scanning) return;
    const controller = new AbortController();
    const add = (found: PrinterAddress) =>
      setNearby((known) => (known.some(({ id }) => id === found.id) ? known : [...known, found]));
    printer.scan(add, controller.signal).catch((error: unknown) => setFailure(failureOf(error)));
    return () => controller.abort();
  }, [printer, scanning]);
  return { nearby, failure };
}
