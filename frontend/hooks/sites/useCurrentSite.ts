import type { Coordinates } from '@prumo/core/rules/punches/geofence';
import { useMutation } from '@tanstack/react-query';
import { useDevices } from '../useDevices';

/** Reads where the device is, for an admin who is standing at the workplace. */
export function useCurrentSite(onFound: (site: Coordinates) => void) {
  const { location } = useDevices();
  return useMutation({
    async mutationFn() {
      await location.requestPermission();
      return location.position();
    },
    onSuccess: onFound,
  });
}
