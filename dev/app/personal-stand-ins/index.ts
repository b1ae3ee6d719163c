import { alarmClock } from '@prumo/frontend/services/devices/alarms/local-notifications';
import type { NeedsPermission } from '@prumo/frontend/services/devices/permission';
import type { PersonalDevices } from '@prumo/frontend/services/devices/personal';
import { DrawnCamera } from './DrawnCamera';

const granted: NeedsPermission = {
  permission: () => Promise.resolve('granted'),
  requestPermission: () => Promise.resolve('granted'),
};

/** A camera and a position at the sample company's door, for a desktop that has neither. */
export const personalStandIns: PersonalDevices = {
  camera: { ...granted, Preview: DrawnCamera },
  location: {
    ...granted,
    isPrecise: () => Promise.resolve(true),
    watch: () => () => undefined,
    position: () =>
      Promise.resolve({ lat: -23.56611, lng: -46.68602, accuracyM: 12, mocked: false }),
    addressOf: () => Promise.resolve('Rua dos Pinheiros, 870 – Pinheiros, São Paulo'),
  },
  alarmClock,
  openSettings: null,
};
