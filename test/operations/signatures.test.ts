// OpenSSL and Poppler's pdfsig judge the signatures, so both must be installed.

import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { systemClock } from '@prumo/backend/services/external/clock';
import { afterAll, expect, test } from 'vitest';
import { foundCompany } from '../support/company';
import { download, unzip } from '../support/documents';
import { useServer } from '../support/use-server';

// Accents in the password of an AES container are a case of their own for node-forge.
const PASSWORD = 'coração';

const folder = mkdtempSync(join(tmpdir(), 'prumo-signatures-'));
afterAll(() => rmSync(folder, { recursive: true }));

const save = (name, content) => writeFileSync(join(folder, name), content);

function run(line) {
  const [program, ...words] = line.split(' ');
  const result = spawnSync(program, words, { cwd: folder, encoding: 'utf8' });
  if (result.error) throw result.error;
  return result.stdout + result.stderr;
}

function issueCertificate() {
  const request = 'openssl req -x509 -newkey rsa:2048 -nodes -days 2';
  run(`${request} -keyout ca.key -out ca.pem -subj /CN=Authority`);
  run(`${request} -keyout own.key -out own.pem -subj /CN=Operator -CA ca.pem -CAkey ca.key`);
  run(
    `openssl pkcs12 -export -in own.pem -inkey own.key -certfile ca.pem -out own.p12 -passout pass:${PASSWORD}`,
  );
  return { CERTIFICATE_FILE: join(folder, 'own.p12'), CERTIFICATE_PASSWORD: PASSWORD };
}

/** In a PDF this byte is part of a comment, so the file still opens. */
const withOneByteChanged = (content) => content.with(11, content[11] ^ 1);

function verifyDetached(content, signature) {
  const verdictOn = (bytes) => {
    save('content', bytes);
    save('signature', signature);
    return run(
      'openssl cms -verify -cades -binary -inform DER -in signature -content content -CAfile ca.pem -out verified',
    );
  };
  expect(verdictOn(content)).toMatch(/CAdES Verification successful/);
  expect(verdictOn(withOneByteChanged(content))).toMatch(/CAdES Verification failure/);
  // `-cades` checks the issuer and serial only if they are there.
  expect(run('openssl cms -cmsout -print -inform DER -in signature')).toMatch(
    /signingCertificateV2(?:(?!object:).)*cont \[ 4 \](?:(?!object:).)*:Authority(?:(?!object:).)*INTEGER/s,
  );
}

function verifyPdf(pdf) {
  const verdictOn = (bytes) => {
    save('document.pdf', bytes);
    return run('pdfsig -nocert document.pdf');
  };
  expect(verdictOn(pdf)).toMatch(/ETSI.CAdES.detached.*Total document signed.*Signature is Valid/s);
  expect(verdictOn(withOneByteChanged(pdf))).toMatch(/Digest Mismatch/);

  const [, start, end] = /ByteRange \[0 (\d+) (\d+)/.exec(pdf.toString('latin1')).map(Number);
  const signature = Buffer.from(pdf.toString('latin1', start + 1, end - 1), 'hex');
  verifyDetached(Buffer.concat([pdf.subarray(0, start), pdf.subarray(end)]), signature);
}

// The certificate is valid from this moment, so the server keeps the real time.
const server = await useServer({
  environment: issueCertificate(),
  adapters: { clock: systemClock },
});
const company = await foundCompany(server);
const [punch] = await company.punch(await company.addEmployee(), '2026-03-02', '08:00 12:00');
const pack = await download(
  company.admin,
  '/exports/inspection-pack?from=2026-03-01&to=2026-03-31',
);
const [aej, aejSignature, afd, afdSignature, , mirror] = Object.values(unzip(pack.bytes));

test('the signatures of the AFD and the AEJ hold until a byte changes', () => {
  verifyDetached(afd, afdSignature);
  verifyDetached(aej, aejSignature);
});

test('the signatures of a mirror, a dossier and a receipt hold until a byte changes', async () => {
  verifyPdf(mirror);
  verifyPdf((await download(company.admin, `/employees/${punch.employeeId}/dossier`)).bytes);
  verifyPdf((await download(company.admin, `/punches/${punch.id}/receipt/pdf`)).bytes);
});
