import { BleErrorCode, type BleError, type Device } from 'react-native-ble-plx';
import { createSerialQueue } from '../../serial-queue';
import { untilAborted } from '../until-aborted';
import { hangUp, openLink, sendOver, type Link } from './bluetooth-link';
import { readyRadio } from './bluetooth-radio';
import { PrinterError, type Printer } from './printer';

let link: Link | undefined;

/** The chunks of two slips must never interleave. */
const inTurn = createSerialQueue();

async function disconnect() {
  if (link) await hangUp(link.device);
  link = undefined;
}

async function connect(id: string): Promise<Link> {
  if (link?.device.id === id && (await link.device.isConnected().catch(() => false))) return link;
  await disconnect();
  link = await openLink(await readyRadio(), id);
  return link;
}

async function print(id: string, bytes: Uint8Array) {
  try {
    await sendOver(await connect(id), bytes);
  } catch (error) {
    // A link that failed once can go on claiming to be connected.
    await disconnect();
    throw error;
  }
}

const scan: Printer['scan'] = async (onFound, signal) => {
  const radio = await readyRadio();
  const seen = new Set<string>();
  const failure = new Promise<never>((_, reject) => {
    function onAdvert(error: BleError | null, device: Device | null) {
      if (error) {
        const needsLocation = error.errorCode === BleErrorCode.LocationServicesDisabled;
        return reject(needsLocation ? new PrinterError('location_off') : error);
      }
      const name = device?.localName ?? device?.name;
      if (!device || !name || seen.has(device.id)) return;
      seen.add(device.id);
      onFound({ id: device.id, name });
    }
    // Many printers leave their service out of their adverts, so the scan cannot filter by it.
    radio.startDeviceScan(null, null, onAdvert).catch(reject);
  });
  await Promise.race([failure, untilAborted(signal)]).finally(() => radio.stopDeviceScan());
};

export const bluetoothPrinter: Printer | null = {
  scan,
  pair: (id) => inTurn(async () => void (await connect(id))),
  print: (id, bytes) => inTurn(() => print(id, bytes)),
  disconnect: () => inTurn(disconnect),
};
