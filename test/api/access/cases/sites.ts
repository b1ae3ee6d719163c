import { SITE, unique } from '../../../support/company';
import { recordCases } from '../record-cases';

export default recordCases('/sites', () => ({ name: unique('Site '), ...SITE, radiusM: 100 }));
