import { fromByteArray } from 'base64-js';
import type { BleManager, Characteristic, Device } from 'react-native-ble-plx';
import { PrinterError } from './printer';

const CONNECT_TIMEOUT_MS = 8000;

/** More than this overruns the buffers of cheap printers, whatever they negotiate. */
const WANTED_MTU = 185;
const SMALLEST_MTU = 23;
const ATT_HEADER_BYTES = 3;

/** Nothing else holds back a write that is not acknowledged. */
const UNACKNOWLEDGED_PAUSE_MS = 30;

/** The serial services of common thermal printers' Bluetooth modules. */
const PRINT_SERVICES = [
  '000018f0-0000-1000-8000-00805f9b34fb',
  'e7810a71-73ae-499d-8c15-faa9aef0c3f2',
  '49535343-fe7d-4ae5-8fa9-9fafd205e455',
  '0000ff00-0000-1000-8000-00805f9b34fb',
  '0000ffe0-0000-1000-8000-00805f9b34fb',
  '0000fff0-0000-1000-8000-00805f9b34fb',
  '6e400001-b5a3-f393-e0a9-e50e24dcca9e',
];

/** Microchip's service also has writable characteristics that configure the module. */
const MICROCHIP_DATA = '49535343-8841-43f4-a8d4-ecbe34729bb3';

export interface Link {
  device: Device;
  channel: Characteristic;
  chunkSize: number;
}

async function findChannel(device: Device): Promise<Characteristic> {
  await device.discoverAllServicesAndCharacteristics();
  const offered = (await device.services()).map(({ uuid }) => uuid.toLowerCase());
  for (const service of PRINT_SERVICES.filter((uuid) => offered.includes(uuid))) {
    const writable = (await device.characteristicsForService(service)).filter(
      (candidate) => candidate.isWritableWithResponse || candidate.isWritableWithoutResponse,
    );
    const channel = writable.find(({ uuid }) => uuid === MICROCHIP_DATA) ?? writable[0];
    if (channel) return channel;
  }
  throw new PrinterError('not_a_printer');
}

/** Fails only when the link has already dropped. */
export const hangUp = (device: Device) => device.cancelConnection().catch(() => undefined);

export async function openLink(radio: BleManager, id: string): Promise<Link> {
  const device = await radio.connectToDevice(id, { timeout: CONNECT_TIMEOUT_MS });
  try {
    const channel = await findChannel(device);
    const { mtu } = await device.requestMTU(WANTED_MTU).catch(() => ({ mtu: SMALLEST_MTU }));
    return { device, channel, chunkSize: Math.min(mtu, WANTED_MTU) - ATT_HEADER_BYTES };
  } catch (error) {
    await hangUp(device);
    throw error;
  }
}

export async function sendOver({ channel, chunkSize }: Link, bytes: Uint8Array): Promise<void> {
  for (let start = 0; start < bytes.length; start += chunkSize) {
    const chunk = fromByteArray(bytes.subarray(start, start + chunkSize));
    if (channel.isWritableWithResponse) {
      await channel.writeWithResponse(chunk);
    } else {
      await channel.writeWithoutResponse(chunk);
      await new Promise((resolve) => setTimeout(resolve, UNACKNOWLEDGED_PAUSE_MS));
    }
  }
}
