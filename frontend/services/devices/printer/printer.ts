/** In millimetres. */
export const paperWidths = [58, 80] as const;
export type PaperWidth = (typeof paperWidths)[number];

export interface PrinterAddress {
  id: string;
  name: string;
}

export type PrinterFailure =
  | 'no_bluetooth'
  | 'bluetooth_off'
  | 'not_allowed'
  | 'location_off'
  | 'not_a_printer'
  | 'unreachable';

export class PrinterError extends Error {
  readonly failure: PrinterFailure;

  constructor(failure: PrinterFailure) {
    super(failure);
    this.failure = failure;
  }
}

export const failureOf = (error: unknown): PrinterFailure =>
  error instanceof PrinterError ? error.failure : 'unreachable';

export interface Printer {
  /** Reports each named device in range once, until the signal aborts. */
  scan(onFound: (printer: PrinterAddress) => void, signal: AbortSignal): Promise<void>;
  /** Connects, and fails unless the device can take print data. */
  pair(id: string): Promise<void>;
  /** Sends ESC/POS bytes, connecting again first if the printer was off or out of range. */
  print(id: string, bytes: Uint8Array): Promise<void>;
  disconnect(): Promise<void>;
}
