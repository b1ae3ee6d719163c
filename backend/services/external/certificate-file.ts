import { createPrivateKey, X509Certificate } from 'node:crypto';
import { readFileSync } from 'node:fs';
import forge from 'node-forge';
import { StartupError } from '../../settings';
import type { SigningKey } from './signer';

// The library takes these options, but its published types leave them out.
declare module 'node-forge' {
  // eslint-disable-next-line @typescript-eslint/no-namespace
  namespace asn1 {
    function fromDer(bytes: string, options: { parseAllBytes: boolean }): Asn1;
  }
}

const { asn1, pkcs12, pki, util } = forge;

const failedWith = (error: unknown, pattern: RegExp) =>
  error instanceof Error && pattern.test(error.message);

function readBytes(path: string): string {
  try {
    return readFileSync(path, 'binary');
  } catch (error) {
    const { code } = error as NodeJS.ErrnoException;
    throw new StartupError(`CERTIFICATE_FILE: Cannot read ${path} (${code})`);
  }
}

function decrypt(bytes: string, password: string) {
  // Some issuers' tools pad the file with zeros.
  const file = asn1.fromDer(bytes, { parseAllBytes: false });
  try {
    return pkcs12.pkcs12FromAsn1(file, password);
  } catch (error) {
    const utf8 = util.encodeUtf8(password);
    if (utf8 === password || failedWith(error, /MAC could not be verified/)) throw error;
    // node-forge reads an accented password rightly for the checksum, which has just passed, but
    // not for AES. So open the file again without its checksum, the third element.
    return pkcs12.pkcs12FromAsn1({ ...file, value: file.value.slice(0, 2) }, utf8);
  }
}

function readBags(path: string, password: string) {
  const bytes = readBytes(path);
  try {
    return decrypt(bytes, password).safeContents.flatMap(({ safeBags }) => safeBags);
  } catch (error) {
    throw new StartupError(
      failedWith(error, /password|decrypt/i)
        ? `CERTIFICATE_PASSWORD: Wrong password for ${path}`
        : `CERTIFICATE_FILE: ${path} is not a PKCS#12 file (.p12 or .pfx)`,
    );
  }
}

export function openCertificateFile(path: string, password = ''): SigningKey {
  const bags = readBags(path, password);
  const [privateKey] = bags.flatMap(({ key }) =>
    key ? createPrivateKey(pki.privateKeyToPem(key)) : [],
  );
  const certificates = bags.flatMap(({ cert }) =>
    cert ? new X509Certificate(pki.certificateToPem(cert)) : [],
  );
  const certificate = privateKey && certificates.find((one) => one.checkPrivateKey(privateKey));
  if (!certificate) {
    throw new StartupError(`CERTIFICATE_FILE: ${path} holds no RSA key with its certificate`);
  }
  return { privateKey, certificate, issuers: certificates.filter((one) => one !== certificate) };
}
