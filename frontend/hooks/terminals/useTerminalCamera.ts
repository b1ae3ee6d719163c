import { MINUTE_MS } from '@prumo/core/time/units';
import { useEffect, useRef, useState } from 'react';
import type { CameraHandle } from '../../services/devices/personal';
import { useDevices } from '../useDevices';

/** Nobody attends a terminal, so a camera that fails is tried again every minute. */
export function useTerminalCamera() {
  const { camera } = useDevices();
  const ref = useRef<CameraHandle>(null);
  const [state, setState] = useState<'starting' | 'on' | 'broken'>('starting');

  useEffect(() => {
    const settle = (asking: ReturnType<typeof camera.permission>) =>
      void asking.then(
        (permission) => setState(permission === 'granted' ? 'on' : 'broken'),
        () => setState('broken'),
      );
    if (state === 'starting') settle(camera.requestPermission());
    if (state !== 'broken') return;
    const timer = setInterval(() => settle(camera.permission()), MINUTE_MS);
    return () => clearInterval(timer);
  }, [camera, state]);

  return {
    ref,
    state,
    onFailure: () => setState('broken'),
    takePhoto: async () => (await ref.current?.takePhoto()) ?? null,
  };
}

export type TerminalCamera = ReturnType<typeof useTerminalCamera>;
