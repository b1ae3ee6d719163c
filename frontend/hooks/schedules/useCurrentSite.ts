import type { Coordinates } from '@prumo/core/rules/punches/geofence';
import { useMutation } from '@tanstack/react-query';
import { useDevices } from '../useDevices';

/** To about ten centimetres. */
const rounded = (degrees: number) => Number(degrees.toFixed(6));

/** Reads where the device is, for an admin who is standing at the workplace. */
export function useCurrentSite(onFound: (site: Coordinates) => void) {
  const { location } = useDevices();
  return useMutation({
    async mutationFn() {
      await location.requestPermission();
      const { lat, lng, accuracyM } = await location.position();
      return { lat: rounded(lat), lng: rounded(lng), accuracyM };
    },
    onSuccess: onFound,
  });
}
