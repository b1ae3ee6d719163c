import { generateKeyPairSync, randomBytes, X509Certificate } from 'node:crypto';
import type { SigningKey } from '@prumo/backend/services/external/signer';
import { DAY_MS } from '@prumo/core/time/units';
import forge from 'node-forge';

/** A throwaway key, with a certificate that nobody trusts, good for a year either side of `now`. */
export function createSelfSignedKey(now = Date.now()): SigningKey {
  const { privateKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });
  const key = forge.pki.privateKeyFromPem(
    privateKey.export({ type: 'pkcs1', format: 'pem' }).toString(),
  );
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
