import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import type { TextSize } from '../constants/terminal-theme';
import type { PaperWidth, PrinterAddress } from '../services/devices/printer/printer';

interface TerminalSettings {
  voice: boolean;
  highContrast: boolean;
  textSize: TextSize;
  pairedPrinter: PrinterAddress | null;
  paperWidth: PaperWidth;
}

/** They belong to the device, and so outlast any one enrolment. */
export const useTerminalSettings = create(
  persist(
    (): TerminalSettings => ({
      voice: true,
      highContrast: false,
      textSize: 'normal',
      pairedPrinter: null,
      paperWidth: 58,
    }),
    {
      name: 'prumo.terminal',
      version: 1,
      storage: createJSONStorage(() => AsyncStorage),
      skipHydration: true,
    },
  ),
);
