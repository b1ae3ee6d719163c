import './autofill.css';

/** Lets the style sheet find a field's label. */
export const labelMark = (place: 'raised' | 'resting'): object => ({ dataSet: { label: place } });
