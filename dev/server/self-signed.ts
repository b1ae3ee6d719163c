import { generateKeyPairSync, randomBytes, X509Certificate } from 'node:crypto';
import type { SigningKey } from '@prumo/backend/services/external/signer';
import { DAY_MS } from '@prumo/core/time/units';
import forge from 'node-forge';

const forgeKeyOf = (key: SigningKey['privateKey']) =>
  forge.pki.privateKeyFromPem(key.export({ type: 'pkcs1', format: 'pem' }).toString());

/** A throwaway key, with a certificate that nobody trusts, good for a year either side of `now`. */
export function createSelfSignedKey(now = Date.now()): SigningKey {
  const { privateKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });
  const key = forgeKeyOf(privateKey);
  const name = [{ name: 'commonName', value: 'Prumo Desenvolvimento' }];
  const draft = forge.pki.createCertificate();
  draft.publicKey = forge.pki.setRsaPublicKey(key.n, key.e);
  draft.serialNumber = `01${randomBytes(8).toString('hex')}`;
  draft.validity.notBefore = new Date(now - 365 * DAY_MS);
  draft.validity.notAfter = new Date(now + 365 * DAY_MS);
  draft.setSubject(name);
  draft.setIssuer(name);
  draft.setExtensions([{ name: 'keyUsage', digitalSignature: true, nonRepudiation: true }]);
  draft.sign(key, forge.md.sha256.create());
  const certificate = new X509Certificate(forge.pki.certificateToPem(draft));
  return { privateKey, certificate, issuers: [] };
}

/** The content of a `CERTIFICATE_FILE`. */
export function pkcs12Of({ privateKey, certificate }: SigningKey, password: string): Buffer {
  const chain = forge.pki.certificateFromPem(certificate.toString());
  const container = forge.pkcs12.toPkcs12Asn1(forgeKeyOf(privateKey), chain, password);
  return Buffer.from(forge.asn1.toDer(container).getBytes(), 'binary');
}
