import type { SampleChapter } from '../sample';

export const terminalsChapter: SampleChapter = {};
