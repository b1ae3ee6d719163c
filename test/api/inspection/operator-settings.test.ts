import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { adaptersFor } from '@prumo/backend/services/external/adapters';
import { readSettings, StartupError } from '@prumo/backend/settings';
import { createSelfSignedKey, pkcs12Of } from '@prumo/dev/server/self-signed';
import { expect, test } from 'vitest';
import { foundCompany } from '../../support/company';
import { download, pagesOf, unzip } from '../../support/documents';
import { useServer } from '../../support/use-server';
import { MARCH } from './treatments';

const server = await useServer();
const { DATABASE_URL, APP_SECRET, PUBLIC_URL, SMTP_URL, FILES_DIR } = server.context.settings;

const startWith = (environment) =>
  adaptersFor(readSettings({ DATABASE_URL, APP_SECRET, PUBLIC_URL, SMTP_URL, ...environment }));

const CERTIFICATE_FILE = join(FILES_DIR, 'operator.p12');
writeFileSync(CERTIFICATE_FILE, pkcs12Of(createSelfSignedKey(), 'right'));

test('a PKCS#12 file opens with its password', () => {
  const { signer } = startWith({ CERTIFICATE_FILE, CERTIFICATE_PASSWORD: 'right' });
  expect(signer.certificate.subject).toBe('Prumo Desenvolvimento');
});

test('a .pfx with padding after its end opens too', () => {
  const padded = join(FILES_DIR, 'padded.pfx');
  writeFileSync(padded, Buffer.concat([readFileSync(CERTIFICATE_FILE), Buffer.alloc(700)]));
  const { signer } = startWith({ CERTIFICATE_FILE: padded, CERTIFICATE_PASSWORD: 'right' });
  expect(signer.certificate.subject).toBe('Prumo Desenvolvimento');
});

test.each([
  ['CERTIFICATE_PASSWORD: Wrong password', { CERTIFICATE_FILE, CERTIFICATE_PASSWORD: 'wrong' }],
  ['CERTIFICATE_PASSWORD: Wrong password', { CERTIFICATE_FILE }],
  ['CERTIFICATE_FILE: Cannot read', { CERTIFICATE_FILE: join(FILES_DIR, 'absent.p12') }],
  ['is not a PKCS#12 file', { CERTIFICATE_FILE: import.meta.filename }],
  ['CERTIFICATE_FILE: Required with CERTIFICATE_PASSWORD', { CERTIFICATE_PASSWORD: 'right' }],
  ['DEVELOPER_EMAIL: Required with DEVELOPER_NAME', { DEVELOPER_NAME: 'Prumo Sistemas' }],
  ['DEVELOPER_TAX_ID: Must be a valid CNPJ or CPF', { DEVELOPER_TAX_ID: '11222333000180' }],
  ['INPI_NUMBER: Must be the registration number', { INPI_NUMBER: 'pending' }],
])('the start stops with "%s"', (message, environment) => {
  expect(() => startWith(environment)).toThrow(StartupError);
  expect(() => startWith(environment)).toThrow(message);
});

test('with nothing set, documents are issued and say what they lack', async () => {
  const company = await foundCompany(server);
  const [punch] = await company.punch(await company.addEmployee(), '2027-03-01', '08:00');
  const receipt = await download(company.admin, `/punches/${punch.id}/receipt/pdf`);
  const files = unzip((await download(company.admin, `/exports/afd/zip?${MARCH}`)).bytes);

  expect((await pagesOf(receipt.bytes))[0]).toMatch(/sem registro no INPI.*sem assinatura digital/);
  expect(Object.keys(files)).toEqual([`AFD00000000000000000${company.cnpj}REP_P.txt`, 'AVISO.txt']);
  expect(files['AVISO.txt'].toString()).toMatch(/não têm assinatura.*não tem registro no INPI/s);
  expect(await company.admin.get('/compliance')).toMatchObject({
    inpiNumber: null,
    developer: null,
    certificate: null,
  });
});
