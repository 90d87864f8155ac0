import { generateKeyPairSync, X509Certificate } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:https';
import forge from 'node-forge';
import { expect, it, onTestFinished } from 'vitest';
import { serveOnLoopback } from '../../../../test/serveOnLoopback';
import { createBcvClient } from '../client';

const { asn1, pki } = forge;

function buildIssuerExtension(issuerUrl) {
  const buildSequence = (items) =>
    asn1.create(asn1.Class.UNIVERSAL, asn1.Type.SEQUENCE, true, items);
  const accessMethod = asn1.create(
    asn1.Class.UNIVERSAL,
    asn1.Type.OID,
    false,
    asn1.oidToDer('1.3.6.1.5.5.7.48.2').getBytes()
  );
  const accessLocation = asn1.create(asn1.Class.CONTEXT_SPECIFIC, 6, false, issuerUrl);
  return {
    id: '1.3.6.1.5.5.7.1.1',
    value: buildSequence([buildSequence([accessMethod, accessLocation])]),
  };
}

function createCertificate(
  commonName,
  issuer,
  extensions = [{ name: 'basicConstraints', cA: true }]
) {
  const key = generateKeyPairSync('rsa', { modulusLength: 2048 }).privateKey.export({
    type: 'pkcs1',
    format: 'pem',
  });
  const privateKey = pki.privateKeyFromPem(key);
  const certificate = pki.createCertificate();
  certificate.publicKey = pki.setRsaPublicKey(privateKey.n, privateKey.e);
  certificate.validity.notBefore = new Date(Date.now() - 60_000);
  certificate.validity.notAfter = new Date(Date.now() + 3_600_000);
  certificate.setSubject([{ name: 'commonName', value: commonName }]);
  certificate.setIssuer([{ name: 'commonName', value: issuer?.commonName ?? commonName }]);
  certificate.setExtensions(extensions);
  certificate.sign(issuer?.privateKey ?? privateKey, forge.md.sha256.create());
  return { commonName, privateKey, key, cert: pki.certificateToPem(certificate) };
}

const root = createCertificate('Test Root');
const intermediate = createCertificate('Test Intermediate', root);

/** Downloads from an HTTPS server that sends only a leaf certificate signed by `issuer`. */
async function downloadWithIncompleteChain({
  issuer = intermediate,
  hostname = 'localhost',
  isHostListed = true,
}) {
  const issuerOrigin = await serveOnLoopback((_, response) =>
    response.end(new X509Certificate(issuer.cert).raw)
  );
  const { key, cert } = createCertificate(hostname, issuer, [
    buildIssuerExtension(`${issuerOrigin}/issuer.crt`),
  ]);
  const server = createServer({ key, cert }, (_, response) => response.end('rates'));
  await once(server.listen(0, 'localhost'), 'listening');
  onTestFinished(() => server.close());

  const client = createBcvClient({
    origin: `https://localhost:${server.address().port}`,
    timeoutMs: 5000,
    rootCertificates: [root.cert],
    issuerHosts: isHostListed ? [new URL(issuerOrigin).host] : [],
  });
  return String(await client.download('/', new AbortController().signal));
}

it('completes the chain with the intermediate that the leaf names', async () => {
  expect(await downloadWithIncompleteChain({})).toBe('rates');
});

it('rejects a self-signed issuer', async () => {
  await expect(
    downloadWithIncompleteChain({ issuer: createCertificate('Other Root') })
  ).rejects.toThrow('not a CA signed by a trusted root');
});

it('rejects an issuer signed by another key under the name of the root', async () => {
  const issuer = createCertificate('Test Intermediate', createCertificate('Test Root'));

  await expect(downloadWithIncompleteChain({ issuer })).rejects.toThrow(
    'not a CA signed by a trusted root'
  );
});

it('rejects an issuer that is not a CA', async () => {
  await expect(
    downloadWithIncompleteChain({ issuer: createCertificate('Leaf', root, []) })
  ).rejects.toThrow('not a CA signed by a trusted root');
});

it('rejects an issuer URL on an unlisted host', async () => {
  await expect(downloadWithIncompleteChain({ isHostListed: false })).rejects.toThrow(
    'is not in issuerHosts'
  );
});

it('verifies the host name after completing the chain', async () => {
  await expect(downloadWithIncompleteChain({ hostname: 'other.test' })).rejects.toThrow(
    'does not match'
  );
});
