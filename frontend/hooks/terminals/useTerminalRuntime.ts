import { MINUTE_MS, SECOND_MS } from '@prumo/core/time/units';
import { useQuery } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useEffect, useState } from 'react';
import { call } from '../../services/api/client';
import { deviceClock } from '../../services/clock/device-clock';
import { useConnectivity } from '../../services/connectivity';
import type { Outbox } from '../../services/outbox/outbox';
import { deviceDatabase } from '../../services/storage/device-database';
import { openTerminalRuntime, type TerminalRuntime } from '../../services/terminals/runtime';
import { keyVault } from '../../services/terminals/people/key-vault';
import { useSession } from '../../stores/session';
import { useOutbox, useOutboxStatus, useOwner } from '../sync/useOutbox';

const openOnThisDevice = async (owner: string, outbox: Outbox) =>
  openTerminalRuntime({
    database: await deviceDatabase(),
    owner,
    outbox,
    keyVault,
    clock: deviceClock,
    call,
    newId: randomUUID,
  });

/** The terminal of the present session; undefined until the device's storage is open. */
export function useTerminalRuntime(): TerminalRuntime | undefined {
  const outbox = useOutbox();
  const owner = useOwner();
  const [{ runtime, error }, setOpened] = useState<{ runtime?: TerminalRuntime; error?: Error }>(
    {},
  );

  useEffect(() => {
    if (!outbox || !owner) return;
    const opening = openOnThisDevice(owner, outbox).then(
      (opened) => ({ runtime: opened }),
      (failure: Error) => ({ runtime: undefined, error: failure }),
    );
    void opening.then(setOpened);
    return () => {
      void opening.then((opened) => opened.runtime?.close());
      if (useSession.getState().session?.kind !== 'terminal') void keyVault.clear();
    };
  }, [outbox, owner]);

  if (error) throw error;
  return runtime;
}

/** Checks in every minute, on reconnecting and on returning to the foreground. */
export const useCheckIn = (runtime: TerminalRuntime) =>
  useQuery({
    queryKey: ['terminal-check-in'],
    queryFn: async () => {
      await Promise.all([deviceClock.synchronise(), runtime.checkIn()]);
      return deviceClock.now();
    },
    refetchInterval: MINUTE_MS,
    refetchOnMount: false,
    retryOnMount: false,
  });

/** Between check-ins, hears of a withdrawn badge, or of the terminal's own revocation. */
export function useCatchUp(runtime: TerminalRuntime): void {
  useQuery({
    queryKey: ['terminal-catch-up'],
    queryFn: () => runtime.catchUp().then(() => null),
    refetchInterval: 5 * SECOND_MS,
    retry: false,
    notifyOnChangeProps: [],
  });
}

/** There may be Wi-Fi and still no way to the server. */
export function useIsCutOff(runtime: TerminalRuntime): boolean {
  const online = useConnectivity((connectivity) => connectivity.online);
  const { failure } = useOutboxStatus();
  return useCheckIn(runtime).isError || !online || failure === 'unreachable';
}
