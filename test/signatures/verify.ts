// Has OpenSSL and Poppler's pdfsig judge the signatures of a running server. It needs both
// installed, so it is not part of `npm test`: npx tsx test/signatures/verify.ts

import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { foundCompany } from '../support/company';
import { download, unzip } from '../support/documents';
import { startServer } from '../support/server';
import prepareTemplate from '../support/template-database';

// Accents in the password of an AES container are a case of their own for node-forge.
const PASSWORD = 'coração';

const folder = mkdtempSync(join(tmpdir(), 'prumo-signatures-'));
const save = (name, content) => writeFileSync(join(folder, name), content);

function run(line) {
  const [program, ...words] = line.split(' ');
  const result = spawnSync(program, words, { cwd: folder, encoding: 'utf8' });
  assert.ifError(result.error);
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

function verifyDetached(name, content, signature) {
  const verdictOn = (bytes) => {
    save('content', bytes);
    save('signature', signature);
    return run(
      'openssl cms -verify -cades -binary -inform DER -in signature -content content -CAfile ca.pem -out verified',
    );
  };
  assert.match(verdictOn(content), /CAdES Verification successful/);
  assert.match(verdictOn(withOneByteChanged(content)), /CAdES Verification failure/);
  console.log(`ok ${name}`);
}

function verifyPdf(name, pdf) {
  const verdictOn = (bytes) => {
    save('document.pdf', bytes);
    return run('pdfsig -nocert document.pdf');
  };
  assert.match(verdictOn(pdf), /ETSI.CAdES.detached.*Total document signed.*Signature is Valid/s);
  assert.match(verdictOn(withOneByteChanged(pdf)), /Digest Mismatch/);

  const [, start, end] = /ByteRange \[0 (\d+) (\d+)/.exec(pdf.toString('latin1')).map(Number);
  const signature = Buffer.from(pdf.toString('latin1', start + 1, end - 1), 'hex');
  verifyDetached(name, Buffer.concat([pdf.subarray(0, start), pdf.subarray(end)]), signature);
}

const dropTemplate = await prepareTemplate();
const server = await startServer({ environment: issueCertificate() });
try {
  const company = await foundCompany(server);
  const [punch] = await company.punch(await company.addEmployee(), '2026-03-02', '08:00 12:00');
  const receipt = await download(company.admin, `/punches/${punch.id}/receipt/pdf`);
  const pack = await download(
    company.admin,
    '/exports/inspection-pack?from=2026-03-01&to=2026-03-31',
  );
  const [afd, afdSignature, aej, aejSignature, mirror] = Object.entries(unzip(pack.bytes));

  verifyDetached(...afd, afdSignature[1]);
  verifyDetached(...aej, aejSignature[1]);
  verifyPdf(...mirror);
  verifyPdf(receipt.name, receipt.bytes);
} finally {
  await server.stop();
  await dropTemplate();
  rmSync(folder, { recursive: true });
}
