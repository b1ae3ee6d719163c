import { createStore } from 'zustand/vanilla';

type StorageState = 'opening' | 'open' | 'in_other_tab' | 'unavailable';

export const storageState = createStore<StorageState>(() => 'opening');
