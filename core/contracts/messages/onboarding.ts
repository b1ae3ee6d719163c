import type { Catalogue } from './catalogue';

export const onboardingMessages = {} satisfies Catalogue;
