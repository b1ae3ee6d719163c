import type { SampleChapter } from '../sample';

export const hoursChapter: SampleChapter = {};
