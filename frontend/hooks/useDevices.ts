import { createContext, useContext } from 'react';
import type { PersonalDevices } from '../services/devices/personal';
import type { TerminalDevices } from '../services/devices/terminal';

export type Devices = PersonalDevices & TerminalDevices;

export const DevicesContext = createContext<Devices | null>(null);

export function useDevices(): Devices {
  const devices = useContext(DevicesContext);
  if (!devices) throw new Error('The entry point handed in no devices');
  return devices;
}
