import { Buffer } from 'node:buffer';

import { BasicConstraintsExtension, Extension, X509CertificateGenerator } from '@peculiar/x509';
import { CompactSign } from 'jose';

/** Signs data in the App Store's format, with a certificate chain of its own. */
export interface StoreSigner {
  /** DER. */
  rootCertificate: Buffer;
  signPayload(payload: object): Promise<string>;
}

interface Certificate {
  subject: string;
  privateKey: CryptoKey;
  der: Buffer;
}

const ALGORITHM = { name: 'ECDSA', namedCurve: 'P-256', hash: 'SHA-256' };
const ASN1_NULL = new Uint8Array([5, 0]);

// Apple's verifier requires these marker extensions.
const INTERMEDIATE_MARKER = new Extension('1.2.840.113635.100.6.2.1', false, ASN1_NULL);
const LEAF_MARKER = new Extension('1.2.840.113635.100.6.11.1', false, ASN1_NULL);
const AUTHORITY = new BasicConstraintsExtension(true);

/** The certificate is self-signed when there is no `issuer`. */
async function issueCertificate(
  subject: string,
  extensions: Extension[],
  issuer?: Certificate,
): Promise<Certificate> {
  const { publicKey, privateKey } = await crypto.subtle.generateKey(ALGORITHM, false, ['sign', 'verify']);
  const certificate = await X509CertificateGenerator.create({
    subject,
    issuer: issuer?.subject ?? subject,
    // Tests move the clock in both directions.
    notBefore: new Date('2000-01-01'),
    notAfter: new Date('2049-01-01'),
    publicKey,
    signingKey: issuer?.privateKey ?? privateKey,
    signingAlgorithm: ALGORITHM,
    extensions,
  });
  return { subject, privateKey, der: Buffer.from(certificate.rawData) };
}

/** Generates new keys, which exist only in this process's memory. */
export async function createStoreSigner(): Promise<StoreSigner> {
  const root = await issueCertificate('CN=Local store root', [AUTHORITY]);
  const intermediate = await issueCertificate(
    'CN=Local store intermediate',
    [AUTHORITY, INTERMEDIATE_MARKER],
    root,
  );
  const leaf = await issueCertificate('CN=Local store signing', [LEAF_MARKER], intermediate);
  const x5c = [leaf, intermediate, root].map(({ der }) => der.toString('base64'));
  return {
    rootCertificate: root.der,
    signPayload: (payload) =>
      new CompactSign(Buffer.from(JSON.stringify(payload)))
        .setProtectedHeader({ alg: 'ES256', x5c })
        .sign(leaf.privateKey),
  };
}
