import { MINUTE_MS } from '@prumo/core/time/units';
import { useQuery } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useEffect, useState } from 'react';
import { call } from '../../services/api/client';
import { deviceClock } from '../../services/clock/device-clock';
import { useConnectivity } from '../../services/connectivity';
import type { Outbox } from '../../services/outbox/outbox';
import { deviceDatabase } from '../../services/storage/device-database';
import { openKiosk, type Kiosk } from '../../services/terminal/kiosk';
import { keyVault } from '../../services/terminal/roster/key-vault';
import { useSession } from '../../stores/session';
import { useOutbox, useOutboxStatus, useOwner } from '../sync/useOutbox';

const openOnThisDevice = async (owner: string, outbox: Outbox) =>
  openKiosk({
    database: await deviceDatabase(),
    owner,
    outbox,
    keyVault,
    clock: deviceClock,
    call,
    newId: randomUUID,
  });

/** The terminal of the present session; undefined until the device's storage is open. */
export function useKiosk(): Kiosk | undefined {
  const outbox = useOutbox();
  const owner = useOwner();
  const [{ kiosk, error }, setOpened] = useState<{ kiosk?: Kiosk; error?: Error }>({});

  useEffect(() => {
    if (!outbox || !owner) return;
    const opening = openOnThisDevice(owner, outbox).then(
      (opened) => ({ kiosk: opened }),
      (failure: Error) => ({ kiosk: undefined, error: failure }),
    );
    void opening.then(setOpened);
    return () => {
      void opening.then((opened) => opened.kiosk?.close());
      if (useSession.getState().session?.kind !== 'terminal') void keyVault.clear();
    };
  }, [outbox, owner]);

  if (error) throw error;
  return kiosk;
}

/** Checks in every minute, on reconnecting and on returning to the foreground. */
export const useCheckIn = (kiosk: Kiosk) =>
  useQuery({
    queryKey: ['terminal-check-in'],
    queryFn: async () => {
      await Promise.all([deviceClock.synchronise(), kiosk.checkIn()]);
      return deviceClock.now();
    },
    refetchInterval: MINUTE_MS,
    refetchOnMount: false,
    retryOnMount: false,
  });

/** There may be Wi-Fi and still no way to the server. */
export function useIsCutOff(kiosk: Kiosk): boolean {
  const online = useConnectivity((connectivity) => connectivity.online);
  const { trouble } = useOutboxStatus();
  return useCheckIn(kiosk).isError || !online || trouble === 'unreachable';
}
