import { getServerInfo } from '@prumo/core/contracts/server/status';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { call } from '../api/client';
import type { ClockMemory } from './clock-memory';
import { createCorrectedClock } from './corrected-clock';

const STORAGE_KEY = 'prumo.clock';

/** Reads nothing else of the answer, so that a newer server is understood too. */
const getServerTime = { ...getServerInfo, response: getServerInfo.response.pick({ now: true }) };

export const deviceClock = createCorrectedClock({
  deviceNow: () => Date.now(),
  elapsedMs: () => performance.now(),
  serverNow: async () => Date.parse((await call(getServerTime, {}, { timeout: 15_000 })).now),
  load: async () =>
    JSON.parse((await AsyncStorage.getItem(STORAGE_KEY)) ?? 'null') as ClockMemory | null,
  save: (memory) => AsyncStorage.setItem(STORAGE_KEY, JSON.stringify(memory)),
});
