import type { SampleChapter } from '../sample';

export const onboardingChapter: SampleChapter = {};
