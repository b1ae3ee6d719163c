import AsyncStorage from '@react-native-async-storage/async-storage';
import { useCallback, useEffect, useState } from 'react';
import { onReconnect } from '../../services/connectivity';
import type { Permission } from '../../services/devices/permission';
import { useDevices } from '../useDevices';
import { useMember } from '../useMember';

type Permissions = Record<'location' | 'camera', Permission> & { isPrecise: boolean };

const orUndetermined = (asking: Promise<Permission>) =>
  asking.catch((): Permission => 'undetermined');

/** Asks for location and camera, but shows no prompt until the person has read why. */
export function usePunchPermissions() {
  const { location, camera } = useDevices();
  const noticeKey = `prumo.privacyNotice.${useMember().profile.id}`;
  const [state, setState] = useState<Permissions | 'checking' | 'notice'>('checking');

  const read = useCallback(
    async (): Promise<Permissions> => ({
      location: await orUndetermined(location.permission()),
      camera: await orUndetermined(camera.permission()),
      isPrecise: await location.isPrecise().catch(() => true),
    }),
    [location, camera],
  );

  const ask = useCallback(async () => {
    const held = await read();
    // One after the other, as a phone shows one prompt at a time.
    if (held.location !== 'granted' || !held.isPrecise) {
      held.location = await orUndetermined(location.requestPermission());
      held.isPrecise = await location.isPrecise().catch(() => true);
    }
    if (held.camera !== 'granted') held.camera = await orUndetermined(camera.requestPermission());
    setState(held);
  }, [read, location, camera]);

  useEffect(() => {
    void (async () => {
      const wouldPrompt = Object.values(await read()).includes('undetermined');
      if (wouldPrompt && !(await AsyncStorage.getItem(noticeKey))) setState('notice');
      else await ask();
    })();
  }, [read, ask, noticeKey]);

  // Coming back from the system's settings.
  const isWanting =
    typeof state === 'object' && (Object.values(state).includes('denied') || !state.isPrecise);
  useEffect(
    () => (isWanting ? onReconnect(() => void read().then(setState)) : undefined),
    [isWanting, read],
  );

  function acceptNotice() {
    setState('checking');
    AsyncStorage.setItem(noticeKey, 'read').catch(console.error);
    void ask();
  }

  return { state, acceptNotice, askAgain: () => void ask() };
}
