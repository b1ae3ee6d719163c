import type { SampleChapter } from '../sample';

export const schedulesChapter: SampleChapter = {};
