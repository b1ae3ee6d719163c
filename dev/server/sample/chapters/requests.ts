import type { SampleChapter } from '../sample';

export const requestsChapter: SampleChapter = {};
