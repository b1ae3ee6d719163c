import './autofill.css';
import type { LabelMark } from './label-mark';

/** Lets the style sheet find a field and its label. */
export const labelMark = (mark: LabelMark): object => ({ dataSet: { label: mark } });
