import { getServerInfo } from '@prumo/core/contracts/server/status';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { call } from '../api/client';
import { createCorrectedClock, type ClockMemory } from './corrected-clock';

const STORAGE_KEY = 'prumo.clock';

export const deviceClock = createCorrectedClock({
  deviceNow: () => Date.now(),
  elapsedMs: () => performance.now(),
  serverNow: async () => Date.parse((await call(getServerInfo, {})).now),
  load: async () =>
    JSON.parse((await AsyncStorage.getItem(STORAGE_KEY)) ?? 'null') as ClockMemory | null,
  save: (memory) => AsyncStorage.setItem(STORAGE_KEY, JSON.stringify(memory)),
});
