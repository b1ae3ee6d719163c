/** A phone reports what it fills in as typed text, so its labels need no mark. */
export const labelMark: (place: 'raised' | 'resting') => object = () => ({});
