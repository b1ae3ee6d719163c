import { STANDARD_SHIFT, unique } from '../../../support/company';
import { recordCases } from '../record-cases';

export default {
  ...recordCases('/shifts', () => ({ name: unique('Shift '), ...STANDARD_SHIFT })),
};
