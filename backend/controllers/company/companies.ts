import { createCompany, getCompany, updateCompany } from '@prumo/core/contracts/companies';
import { route } from '../../http/route';
import { changeCompany, foundCompany, readCompany } from '../../services/companies/companies';

export const companyRoutes = [
  route(createCompany, ({ context, person, body }) => foundCompany(context, person, body)),
  route(getCompany, ({ context, actor }) => readCompany(context.db, actor.companyId)),
  route(updateCompany, ({ context, actor, body }) => changeCompany(context, actor, body)),
];
