import type { Request, Response } from 'express';
import { createHash } from 'node:crypto';
import { promisify } from 'node:util';
import { gzip } from 'node:zlib';

/** A JSON body that is serialised, compressed and hashed once, and sent many times. */
export interface EncodedJson {
  identityBody: Buffer;
  gzipBody: Buffer;
  etag: string;
}

export async function encodeJson(value: unknown): Promise<EncodedJson> {
  const identityBody = Buffer.from(JSON.stringify(value));
  const digest = createHash('sha256').update(identityBody).digest('base64url');
  const gzipBody = await promisify(gzip)(identityBody, { level: 9 });
  return { identityBody, gzipBody, etag: `W/"${digest.slice(0, 16)}"` };
}

export function sendEncodedJson(
  request: Request,
  response: Response,
  json: EncodedJson,
  cacheControl: string
): void {
  response.setHeader('Cache-Control', cacheControl);
  response.setHeader('ETag', json.etag);
  response.setHeader('Vary', 'Accept-Encoding');
  if (request.fresh) {
    response.status(304).end();
    return;
  }
  const isGzipAccepted = request.acceptsEncodings('gzip') === 'gzip';
  if (isGzipAccepted) response.setHeader('Content-Encoding', 'gzip');
  response.setHeader('Content-Type', 'application/json');
  response.end(isGzipAccepted ? json.gzipBody : json.identityBody);
}
