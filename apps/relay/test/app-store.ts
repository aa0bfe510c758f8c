import { generateKeyPairSync, randomUUID, sign, X509Certificate } from 'node:crypto';

import jsrsasign from 'jsrsasign';

export const BUNDLE_ID = 'com.example.sotto';

// Apple's library requires these two extensions, on the intermediate and the leaf.
const INTERMEDIATE_EXTENSION = { extname: '1.2.840.113635.100.6.2.1', extn: '0500' };
const LEAF_EXTENSION = { extname: '1.2.840.113635.100.6.11.1', extn: '0500' };
const AUTHORITY_EXTENSION = { extname: 'basicConstraints', cA: true };

function issueCertificate(name, extensions, issuer?) {
  const { publicKey, privateKey } = generateKeyPairSync('ec', {
    namedCurve: 'P-256',
    publicKeyEncoding: { type: 'spki', format: 'pem' },
    privateKeyEncoding: { type: 'pkcs8', format: 'pem' },
  });
  const pem = new jsrsasign.KJUR.asn1.x509.Certificate({
    version: 3,
    serial: { int: 1 },
    issuer: { str: `/CN=${issuer?.name ?? name}` },
    subject: { str: `/CN=${name}` },
    notbefore: '200101000000Z',
    notafter: '491231000000Z',
    sbjpubkey: publicKey,
    ext: extensions,
    sigalg: 'SHA256withECDSA',
    cakey: issuer?.privateKey ?? privateKey,
  }).getPEM();
  return { name, privateKey, der: new X509Certificate(pem).raw };
}

export function encodeJwsPart(part) {
  return Buffer.from(JSON.stringify(part)).toString('base64url');
}

export function buildTransaction(fields = {}) {
  return {
    transactionId: randomUUID(),
    bundleId: BUNDLE_ID,
    productId: 'credits_50',
    type: 'Consumable',
    quantity: 1,
    environment: 'Production',
    signedDate: Date.now(),
    ...fields,
  };
}

/** Creates a certificate chain shaped like the App Store's. `ocspUrl` is its revocation service. */
export function createSigningChain(ocspUrl?) {
  const ocsp = ocspUrl ? [{ extname: 'authorityInfoAccess', array: [{ ocsp: ocspUrl }] }] : [];
  const root = issueCertificate('Root', [AUTHORITY_EXTENSION]);
  const intermediateExtensions = [AUTHORITY_EXTENSION, INTERMEDIATE_EXTENSION, ...ocsp];
  const intermediate = issueCertificate('Intermediate', intermediateExtensions, root);
  const leaf = issueCertificate('Leaf', [LEAF_EXTENSION, ...ocsp], intermediate);
  const x5c = [leaf, intermediate, root].map(({ der }) => der.toString('base64'));

  return {
    rootCertificate: root.der,
    signTransaction(fields?) {
      const content = [{ alg: 'ES256', x5c }, buildTransaction(fields)]
        .map(encodeJwsPart)
        .join('.');
      const key = { key: leaf.privateKey, dsaEncoding: 'ieee-p1363' };
      return `${content}.${sign('sha256', Buffer.from(content), key).toString('base64url')}`;
    },
  };
}
