import {
  createECDH,
  createHash,
  createPrivateKey,
  createPublicKey,
  type KeyObject,
} from 'node:crypto';
import jwt from 'jsonwebtoken';
import { KJUR } from 'jsrsasign';

// Apple's verifier requires these marker extensions.
const INTERMEDIATE_MARKER_OID = '1.2.840.113635.100.6.2.1';
const LEAF_MARKER_OID = '1.2.840.113635.100.6.11.1';

interface Identity {
  name: string;
  key: KeyObject;
}

/** The same `name` gives the same P-256 key in every process, so no key file is needed. */
export function derivePrivateKey(name: string): KeyObject {
  const scalar = createHash('sha256').update(name).digest();
  const curve = createECDH('prime256v1');
  curve.setPrivateKey(scalar);
  const point = curve.getPublicKey();
  const [d, x, y] = [scalar, point.subarray(1, 33), point.subarray(33)].map((bytes) =>
    bytes.toString('base64url'),
  );
  return createPrivateKey({ format: 'jwk', key: { kty: 'EC', crv: 'P-256', d, x, y } });
}

export function exportPrivateKey(key: KeyObject): string {
  return key.export({ type: 'pkcs8', format: 'pem' }).toString();
}

/** Returns base64 DER. */
function createCertificate(
  subject: Identity,
  issuer: Identity,
  isAuthority: boolean,
  markerOid?: string,
) {
  const certificate = new KJUR.asn1.x509.Certificate({
    serial: { int: 1 },
    issuer: { str: `/CN=${issuer.name}` },
    subject: { str: `/CN=${subject.name}` },
    notbefore: '200101000000Z',
    notafter: '491231000000Z',
    sbjpubkey: createPublicKey(subject.key).export({ type: 'spki', format: 'pem' }).toString(),
    ext: [
      { extname: 'basicConstraints', cA: isAuthority },
      ...(markerOid ? [{ extname: markerOid, extn: '0500' }] : []),
    ],
    sigalg: 'SHA256withECDSA',
    cakey: exportPrivateKey(issuer.key),
  });
  return Buffer.from(certificate.getEncodedHex(), 'hex').toString('base64');
}

/** Signs payloads as the App Store does, under a root certificate that `authorityName` determines. */
export function createAppStoreSigner(authorityName = 'Local App Store') {
  const createIdentity = (role: string): Identity => {
    const name = `${authorityName} ${role}`;
    return { name, key: derivePrivateKey(name) };
  };
  const root = createIdentity('root');
  const intermediate = createIdentity('intermediate');
  const leaf = createIdentity('leaf');
  const rootCertificate = createCertificate(root, root, true);
  const x5c = [
    createCertificate(leaf, intermediate, false, LEAF_MARKER_OID),
    createCertificate(intermediate, root, true, INTERMEDIATE_MARKER_OID),
    rootCertificate,
  ];
  return {
    rootCertificate,
    signPayload: (payload: object) =>
      jwt.sign({ ...payload, signedDate: Date.now() }, leaf.key, {
        header: { alg: 'ES256', x5c },
        noTimestamp: true,
      }),
  };
}
