import { X509Certificate } from 'node:crypto';
import { once } from 'node:events';
import { connect } from 'node:tls';
import { downloadBody } from '../downloadBody';

export interface TrustOptions {
  rootCertificates: readonly string[];
  /** The certificate authority hosts from which an intermediate may be downloaded. */
  issuerHosts: readonly string[];
  timeoutMs: number;
}

/** The handshake is unverified, so nothing is sent and the certificate is untrusted input. */
async function readLeafCertificate(
  url: URL,
  timeoutMs: number,
  signal: AbortSignal
): Promise<X509Certificate | undefined> {
  const socket = connect({
    host: url.hostname,
    port: Number(url.port || 443),
    servername: url.hostname,
    rejectUnauthorized: false,
  });
  socket.setTimeout(timeoutMs, () =>
    socket.destroy(new Error(`TLS handshake with ${url.host} exceeded ${timeoutMs} ms`))
  );
  try {
    await once(socket, 'secureConnect', { signal });
    return socket.getPeerX509Certificate();
  } finally {
    socket.destroy();
  }
}

function isSignedByRoot(
  certificate: X509Certificate,
  rootCertificates: readonly string[]
): boolean {
  return rootCertificates.some((pem) => {
    const root = new X509Certificate(pem);
    return certificate.checkIssued(root) && certificate.verify(root.publicKey);
  });
}

/** Returns, as PEM, the issuer that the server's certificate names, if a trusted root signed it. */
export async function fetchIntermediateCertificate(
  serverUrl: URL,
  { rootCertificates, issuerHosts, timeoutMs }: TrustOptions,
  signal: AbortSignal
): Promise<string> {
  const leaf = await readLeafCertificate(serverUrl, timeoutMs, signal);
  const issuerUri = leaf?.infoAccess?.match(/^CA Issuers - URI:(https?:\S+)$/m)?.[1];
  if (!issuerUri) throw new Error(`The certificate of ${serverUrl.host} has no CA Issuers URL`);

  const issuerUrl = new URL(issuerUri);
  if (!issuerHosts.includes(issuerUrl.host)) {
    throw new Error(
      `CA Issuers host ${issuerUrl.host} is not in issuerHosts=${issuerHosts.join(',')}`
    );
  }

  const intermediate = new X509Certificate(await downloadBody(issuerUrl, { signal, timeoutMs }));
  if (!intermediate.ca || !isSignedByRoot(intermediate, rootCertificates)) {
    throw new Error(`The certificate at ${issuerUri} is not a CA signed by a trusted root`);
  }
  return intermediate.toString();
}
