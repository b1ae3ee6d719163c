import { announcer, type Announcer } from './announcer/announcer';
import { nfcReader } from './nfc/nfc-reader';
import type { TagReader } from './nfc/tag-reader';
import { bluetoothPrinter } from './printer/bluetooth-printer';
import type { Printer } from './printer/printer';

/** What a shared terminal adds to a camera. Null hardware is not offered on any screen. */
export interface TerminalDevices {
  tagReader: TagReader | null;
  printer: Printer | null;
  announcer: Announcer;
}

export const terminalDevices: TerminalDevices = {
  tagReader: nfcReader,
  printer: bluetoothPrinter,
  announcer,
};
