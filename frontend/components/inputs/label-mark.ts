export type LabelMark = 'raised' | 'resting' | 'empty' | 'filled';

/** A phone reports what it fills in as typed text, so its labels need no mark. */
export const labelMark: (mark: LabelMark) => object = () => ({});
