import { Agent, fetch } from 'undici';

const USER_AGENT = 'Morocota/1.0 (exchange rate collector)';
const MAX_BODY_BYTES = 4 * 1024 * 1024;

export interface DownloadOptions {
  signal: AbortSignal;
  /** Covers the whole request, including the body. */
  timeoutMs: number;
  /** Sent as JSON in a POST request. */
  jsonBody?: object;
  /** PEM certificates that replace Node's root certificates. */
  trustedCertificates?: string[];
}

/** Rejects on a timeout, a status other than 200, or a decompressed body over 4 MiB. */
export async function downloadBody(url: URL, options: DownloadOptions): Promise<Buffer> {
  const { signal, timeoutMs, jsonBody, trustedCertificates } = options;
  const dispatcher = new Agent({ connect: { ca: trustedCertificates, timeout: timeoutMs } });
  // Not AbortSignal.timeout: Node 20 garbage-collects it when only AbortSignal.any refers to it.
  const timeoutController = new AbortController();
  const timer = setTimeout(
    () => timeoutController.abort(new Error(`timeout after ${timeoutMs} ms`)),
    timeoutMs
  );

  try {
    const response = await fetch(url, {
      method: jsonBody ? 'POST' : 'GET',
      headers: {
        'User-Agent': USER_AGENT,
        ...(jsonBody && { 'Content-Type': 'application/json' }),
      },
      body: jsonBody && JSON.stringify(jsonBody),
      signal: AbortSignal.any([signal, timeoutController.signal]),
      // A redirect would let a reply choose which host this server contacts.
      redirect: 'manual',
      dispatcher,
    });
    if (response.status !== 200) throw new Error(`status ${response.status}; expected 200`);
    return await readLimitedBody(response.body ?? []);
  } catch (error) {
    // fetch wraps socket and TLS errors in a TypeError without detail.
    const cause = ((error as Error).cause ?? error) as Error;
    throw new Error(`Request to ${url.origin}${url.pathname} failed: ${cause.message}`, { cause });
  } finally {
    clearTimeout(timer);
    await dispatcher.destroy();
  }
}

async function readLimitedBody(body: AsyncIterable<Uint8Array> | Uint8Array[]): Promise<Buffer> {
  const chunks: Uint8Array[] = [];
  let byteCount = 0;
  for await (const chunk of body) {
    byteCount += chunk.length;
    if (byteCount > MAX_BODY_BYTES) throw new Error(`body exceeds ${MAX_BODY_BYTES} bytes`);
    chunks.push(chunk);
  }
  return Buffer.concat(chunks);
}
