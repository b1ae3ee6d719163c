import { createCompany, getCompany, updateCompany } from '@prumo/core/contracts/company/companies';
import { getSetupCounts } from '@prumo/core/contracts/company/setup';
import { route } from '../../http/route';
import { changeCompany, foundCompany, readCompanyRecord } from '../../services/company/companies';
import { countSetup } from '../../services/company/setup-counts';

export const companyRoutes = [
  route(createCompany, ({ context, person, body }) => foundCompany(context, person, body)),
  route(getCompany, ({ context, actor }) => readCompanyRecord(context.db, actor)),
  route(updateCompany, ({ context, actor, body }) => changeCompany(context, actor, body)),
  route(getSetupCounts, ({ context, actor }) => countSetup(context, actor)),
];
