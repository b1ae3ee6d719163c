import { create } from 'zustand';
import type { Outbox } from '../services/outbox/outbox';

/** The outbox that is running, and the session that it runs for. */
export const useRunningOutbox = create<{ sessionId: string; outbox: Outbox } | null>(() => null);
