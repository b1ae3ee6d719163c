import type { SampleChapter } from '../sample';

export const payrollChapter: SampleChapter = {};
