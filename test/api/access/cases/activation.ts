import { PASSWORD } from '../../../support/company';
import { admins, everyone } from '../callers';

const aboutSelf = ({ self }) => ({ params: self });

const batchOfSelf = ({ self }) => ({ body: { employeeIds: [self.id], teamId: self.teamId } });

export default {
  'POST /employees/activation-codes': {
    allowed: admins,
    refusedWith: 'nobody_to_activate',
    input: batchOfSelf,
  },
  'POST /employees/:id/activation-code': {
    allowed: admins,
    refusedWith: 'nobody_to_activate',
    input: aboutSelf,
  },
  'POST /auth/activate': {
    allowed: everyone,
    refusedWith: 'invalid_activation',
    input: ({ company, self }) => ({
      body: { companyCode: company.code, cpf: self.cpf, code: 'AAAA-AAAA', password: PASSWORD },
    }),
  },
};
