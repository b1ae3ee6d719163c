import { hash, sign, type KeyObject, type X509Certificate } from 'node:crypto';
import { promisify } from 'node:util';
import type { CertificateFacts } from '@prumo/core/contracts/inspection/compliance';
import * as asn1 from 'asn1js';
import { sumBy } from 'es-toolkit/math/sumBy';
import * as pki from 'pkijs';

export interface Signer {
  certificate: CertificateFacts;
  /** No signature is longer. A PDF must leave room for one before it is signed. */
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

/** Beside the certificates: the attributes, the issuer's name twice and an RSA value of 4,096 bits. */
const ENVELOPE_BYTES = 2560;

const oid = (value: string) => new asn1.ObjectIdentifier({ value });
const octets = (valueHex: Buffer) => new asn1.OctetString({ valueHex });
const sequence = (...value: asn1.AsnType[]) => new asn1.Sequence({ value });
const attribute = (type: string, value: asn1.AsnType) =>
  new pki.Attribute({ type, values: [value] });
const derOf = (value: { toSchema(): asn1.AsnType }) => Buffer.from(value.toSchema().toBER());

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

function signedAttributes(certificateId: asn1.Sequence, digest: Buffer, signedAt?: Date) {
  const attributes = [
    attribute(oids.contentType, oid(oids.data)),
    attribute(oids.messageDigest, octets(digest)),
    attribute(oids.signingCertificateV2, sequence(sequence(certificateId))),
    ...(signedAt
      ? [attribute(oids.signingTime, new asn1.UTCTime({ valueDate: signedAt })), basicPolicy]
      : []),
  ];
  // They are signed as a DER set, whose members are in byte order.
  return attributes.sort((a, b) => derOf(a).compare(derOf(b)));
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
  const certificateId = certificateIdOf(certificate);
  const chain = [certificate, ...issuers];
  const certificates = chain.map(parse);
  const { issuer, serialNumber } = parse(certificate);
  const digestAlgorithm = new pki.AlgorithmIdentifier({ algorithmId: oids.sha256 });

  return {
    certificate: factsOf(certificate),
    signatureBytes: ENVELOPE_BYTES + sumBy(chain, ({ raw }) => raw.length),
    async sign(digest, signedAt) {
      const attributes = signedAttributes(certificateId, digest, signedAt);
      const signed = new asn1.Set({ value: attributes.map((one) => one.toSchema()) }).toBER();
      const signerInfo = new pki.SignerInfo({
        version: 1,
        sid: new pki.IssuerAndSerialNumber({ issuer, serialNumber }),
        digestAlgorithm,
        signedAttrs: new pki.SignedAndUnsignedAttributes({ type: 0, attributes }),
        signatureAlgorithm: new pki.AlgorithmIdentifier({
          algorithmId: oids.sha256WithRsa,
          algorithmParams: new asn1.Null(),
        }),
        signature: octets(await promisify(sign)('sha256', Buffer.from(signed), privateKey)),
      });
      const signedData = new pki.SignedData({
        version: 1,
        digestAlgorithms: [digestAlgorithm],
        encapContentInfo: new pki.EncapsulatedContentInfo({ eContentType: oids.data }),
        certificates,
        signerInfos: [signerInfo],
      });
      return derOf(
        new pki.ContentInfo({ contentType: oids.signedData, content: signedData.toSchema() }),
      );
    },
  };
}
