import { hash, sign, type KeyObject, type X509Certificate } from 'node:crypto';
import { promisify } from 'node:util';
import type { CertificateFacts } from '@prumo/core/contracts/inspection/compliance';
import * as asn1 from 'asn1js';
import * as pki from 'pkijs';

export interface Signer {
  certificate: CertificateFacts;
  /** Of a PDF's signature, which needs its room before it is made. */
  signatureBytes: number;
  /**
   * A detached CAdES signature of the content that has this SHA-256. A `.p7s` takes `signedAt`; a
   * PDF's signature must not, since PAdES keeps the time in the document.
   */
  sign(digest: Buffer, signedAt?: Date): Promise<Buffer>;
}

export interface SigningKey {
  privateKey: KeyObject;
  certificate: X509Certificate;
  issuers: X509Certificate[];
}

const oids = {
  data: '1.2.840.113549.1.7.1',
  signedData: '1.2.840.113549.1.7.2',
  sha256: '2.16.840.1.101.3.4.2.1',
  sha256WithRsa: '1.2.840.113549.1.1.11',
  contentType: '1.2.840.113549.1.9.3',
  messageDigest: '1.2.840.113549.1.9.4',
  signingTime: '1.2.840.113549.1.9.5',
  signaturePolicy: '1.2.840.113549.1.9.16.2.15',
  signingCertificateV2: '1.2.840.113549.1.9.16.2.47',
  policyUri: '1.2.840.113549.1.9.16.5.1',
};

const signOffThread = promisify(sign);

const oid = (value: string) => new asn1.ObjectIdentifier({ value });
const octets = (valueHex: Buffer) => new asn1.OctetString({ valueHex });
const sequence = (...value: asn1.AsnType[]) => new asn1.Sequence({ value });
const set = (...value: asn1.AsnType[]) => new asn1.Set({ value });
const derOf = (value: asn1.AsnType) => Buffer.from(value.toBER());
const attribute = (type: string, value: asn1.AsnType) => derOf(sequence(oid(type), set(value)));

const tags = {
  sequence: { tagClass: 1, tagNumber: 16 },
  set: { tagClass: 1, tagNumber: 17 },
  field0: { tagClass: 3, tagNumber: 0 },
};

/** Around parts that are encoded already. Encoding the certificates anew costs ten RSA signatures. */
function wrap(tag: keyof typeof tags, ...parts: Buffer[]) {
  const block = new asn1.Primitive({ idBlock: tags[tag], valueHex: Buffer.concat(parts) });
  block.idBlock.isConstructed = true;
  return derOf(block);
}

const encoded = {
  version1: derOf(new asn1.Integer({ value: 1 })),
  sha256: derOf(sequence(oid(oids.sha256))),
  sha256WithRsa: derOf(sequence(oid(oids.sha256WithRsa), new asn1.Null())),
  digestAlgorithms: derOf(set(sequence(oid(oids.sha256)))),
  detachedContent: derOf(sequence(oid(oids.data))),
  contentType: attribute(oids.contentType, oid(oids.data)),
  messageDigestType: derOf(oid(oids.messageDigest)),
  signedDataType: derOf(oid(oids.signedData)),
};

/** ICP-Brasil's basic policy for CAdES, AD-RB 2.4. */
const basicPolicy = attribute(
  oids.signaturePolicy,
  sequence(
    oid('2.16.76.1.7.1.1.2.4'),
    sequence(
      sequence(oid(oids.sha256)),
      octets(
        Buffer.from('1f3c904c44c392feef447e21faa7a04e85d9c0153346320f557b7042af5dcf13', 'hex'),
      ),
    ),
    sequence(
      sequence(
        oid(oids.policyUri),
        new asn1.IA5String({ value: 'http://politicas.icpbrasil.gov.br/PA_AD_RB_v2_4.der' }),
      ),
    ),
  ),
);

const parse = ({ raw }: X509Certificate) => pki.Certificate.fromBER(new Uint8Array(raw));

const DIRECTORY_NAME = 4;

/** RFC 5035's `ESSCertIDv2`: the certificate's hash, and its `issuerSerial`. */
function certificateIdOf(certificate: X509Certificate) {
  const { issuer, serialNumber } = parse(certificate);
  const issuerName = new pki.GeneralName({ type: DIRECTORY_NAME, value: issuer });
  const issuerSerial = sequence(
    new pki.GeneralNames({ names: [issuerName] }).toSchema(),
    serialNumber,
  );
  return sequence(octets(hash('sha256', certificate.raw, 'buffer')), issuerSerial);
}

function signedAttributes(signingCertificate: Buffer, digest: Buffer, signedAt?: Date) {
  const attributes = [
    encoded.contentType,
    wrap('sequence', encoded.messageDigestType, wrap('set', derOf(octets(digest)))),
    signingCertificate,
    ...(signedAt
      ? [attribute(oids.signingTime, new asn1.UTCTime({ valueDate: signedAt })), basicPolicy]
      : []),
  ];
  // They are signed as a DER set, whose members are in byte order.
  return attributes.sort((a, b) => a.compare(b));
}

const commonNameIn = (name: string) =>
  (/^CN=(.*)$/m.exec(name)?.[1] ?? name).replace(/\\(.)/g, '$1');

const factsOf = ({ subject, issuer, validFrom, validTo }: X509Certificate): CertificateFacts => ({
  subject: commonNameIn(subject),
  issuer: commonNameIn(issuer),
  validFrom: new Date(validFrom).toISOString(),
  expiresAt: new Date(validTo).toISOString(),
  icpBrasil: issuer !== subject && /^O=ICP-Brasil$/m.test(issuer),
});

export function createCadesSigner({ privateKey, certificate, issuers }: SigningKey): Signer {
  const signingCertificate = attribute(
    oids.signingCertificateV2,
    sequence(sequence(certificateIdOf(certificate))),
  );
  const certificates = wrap('field0', ...[certificate, ...issuers].map(({ raw }) => raw));
  const { issuer, serialNumber } = parse(certificate);
  const signerId = derOf(sequence(issuer.toSchema(), serialNumber));

  /** RFC 5652's `SignerInfo`, within its `SignedData`, within a `ContentInfo`. */
  function envelopeOf(attributes: Buffer[], signature: Buffer) {
    const signerInfo = wrap(
      'sequence',
      encoded.version1,
      signerId,
      encoded.sha256,
      wrap('field0', ...attributes),
      encoded.sha256WithRsa,
      derOf(octets(signature)),
    );
    const signedData = wrap(
      'sequence',
      encoded.version1,
      encoded.digestAlgorithms,
      encoded.detachedContent,
      certificates,
      wrap('set', signerInfo),
    );
    return wrap('sequence', encoded.signedDataType, wrap('field0', signedData));
  }

  // With RSA, each is as long as any other.
  const anyDigest = hash('sha256', '', 'buffer');
  const sample = envelopeOf(
    signedAttributes(signingCertificate, anyDigest),
    sign('sha256', anyDigest, privateKey),
  );

  return {
    certificate: factsOf(certificate),
    signatureBytes: sample.length,
    async sign(digest, signedAt) {
      const attributes = signedAttributes(signingCertificate, digest, signedAt);
      return envelopeOf(
        attributes,
        await signOffThread('sha256', wrap('set', ...attributes), privateKey),
      );
    },
  };
}
