import { createCadesSigner } from '@prumo/backend/services/external/signer';
import { createSelfSignedKey } from '@prumo/dev/server/self-signed';

/** Server options for an operator who has set everything. The certificate ends on 2028-03-31. */
export const fullySetUp = {
  environment: {
    INPI_NUMBER: 'BR 51 2027 000314-1',
    DEVELOPER_NAME: 'Prumo Sistemas Ltda.',
    DEVELOPER_TAX_ID: '11.222.333/0001-81',
    DEVELOPER_EMAIL: 'suporte@example.com',
  },
  adapters: { signer: createCadesSigner(createSelfSignedKey(Date.parse('2027-04-01T12:00Z'))) },
};
