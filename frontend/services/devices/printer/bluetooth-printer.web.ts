import type { Printer } from './printer';

/** A browser cannot keep a Bluetooth printer paired from one visit to the next. */
export const bluetoothPrinter: Printer | null = null;
