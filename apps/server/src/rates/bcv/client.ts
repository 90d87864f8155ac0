import { downloadBody } from '../downloadBody';
import { fetchIntermediateCertificate, type TrustOptions } from './intermediateCertificate';

interface BcvClientOptions extends TrustOptions {
  origin: string;
}

export interface BcvClient {
  download(path: string, signal: AbortSignal): Promise<Buffer>;
}

function isIncompleteChainError(error: unknown): boolean {
  const cause = (error as Error).cause as NodeJS.ErrnoException | undefined;
  return cause?.code === 'UNABLE_TO_VERIFY_LEAF_SIGNATURE';
}

/** BCV sends the wrong intermediate certificate. This client finds the right one, as browsers do. */
export function createBcvClient(options: BcvClientOptions): BcvClient {
  const { origin, timeoutMs, rootCertificates } = options;
  let trustedCertificates = [...rootCertificates];

  return {
    async download(path, signal) {
      // Assigning the path keeps a link such as //other.example/file.xls on `origin`.
      const url = new URL(origin);
      url.pathname = path;
      try {
        return await downloadBody(url, { signal, timeoutMs, trustedCertificates });
      } catch (error) {
        if (!isIncompleteChainError(error)) throw error;
      }
      trustedCertificates = [
        ...rootCertificates,
        await fetchIntermediateCertificate(url, options, signal),
      ];
      return downloadBody(url, { signal, timeoutMs, trustedCertificates });
    },
  };
}
