import { ApiClient } from '@prumo/dev/server/api-client';
import { companyDetails, employeeDetails } from './company';

/** Another company of the same admin, with one team. */
export async function openBranch(company, details) {
  const founded = await company.admin.post('/companies', companyDetails(details));
  const admin = new ApiClient(company.admin.origin, founded);
  const team = await admin.post('/teams', { name: 'Loja' });
  const addEmployee = () => admin.post('/employees', employeeDetails({ teamId: team.id }));
  return { ...founded.company, admin, team, addEmployee };
}
