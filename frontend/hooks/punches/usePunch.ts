import type { Today } from '@prumo/core/contracts/hours/today';
import { SECOND_MS, type Instant } from '@prumo/core/time/units';
import { useMutation } from '@tanstack/react-query';
import { NotificationFeedbackType, notificationAsync } from 'expo-haptics';
import { useRef } from 'react';
import { deviceClock } from '../../services/clock/device-clock';
import type { CameraHandle } from '../../services/devices/personal';
import type { Outbox } from '../../services/outbox/outbox';
import { orNullAfter } from '../../services/timeout';
import { makePersonalPunch } from '../../services/punches/personal-punch';
import { useOutbox } from '../sync/useOutbox';
import { useOneAtATime } from '../useOneAtATime';
import { useScreens } from '../useScreens';
import { usePlace } from './usePlace';
import { useOwnEmployeeId } from './useToday';

const CAMERA_PATIENCE_MS = 10 * SECOND_MS;

/** Gathers photo and position, stores the punch and opens its receipt. */
export function usePunch(today: Today | undefined) {
  const screens = useScreens();
  const runningOutbox = useOutbox();
  const employeeId = useOwnEmployeeId();
  const { placeOfPunch, ...place } = usePlace();
  const camera = useRef<CameraHandle>(null);
  const start = useOneAtATime();

  const { mutateAsync, isPending, error, variables } = useMutation({
    mutationFn({ outbox }: { outbox: Outbox; at: Instant }) {
      const photo = orNullAfter(
        CAMERA_PATIENCE_MS,
        Promise.resolve(camera.current?.takePhoto() ?? null),
      );
      return makePersonalPunch({ outbox, employeeId, today, photo, place: placeOfPunch(photo) });
    },
    onSettled: (id) => void notificationAsync(NotificationFeedbackType[id ? 'Success' : 'Error']),
  });

  const onSuccess = (id: string) => screens.replace('Receipt', { id });
  return {
    place,
    camera,
    /** Null while there is nowhere to store a punch. */
    punch:
      runningOutbox &&
      (() =>
        start(() => mutateAsync({ outbox: runningOutbox, at: deviceClock.now() }, { onSuccess }))),
    busy: isPending,
    failure: error && { error, at: variables.at },
  };
}
