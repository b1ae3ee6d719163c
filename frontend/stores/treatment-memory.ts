import type { StepReason } from '@prumo/core/contracts/treatment/treatment';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

export type ReasonUse = 'correct' | 'excuse' | 'deduct' | 'bank' | 'ask';

type Memory = Partial<Record<ReasonUse, StepReason>> & {
  place?: { listKey: string; cursor: string };
};

/** The last reasons given and the place in the grid, for each account and company on this device. */
export const useTreatmentMemory = create(
  persist((): Partial<Record<string, Memory>> => ({}), {
    name: 'prumo.treatment',
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);

export const remember = (owner: string, changes: Memory) =>
  useTreatmentMemory.setState((all) => ({ [owner]: { ...all[owner], ...changes } }));
