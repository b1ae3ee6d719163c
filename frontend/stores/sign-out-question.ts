import { create } from 'zustand';

/** True while someone who asked to sign out is being told of what is unsent. */
export const useSignOutQuestion = create(() => false);
