import type { Request, Response } from 'express';
import { createHash } from 'node:crypto';
import type { OutgoingHttpHeaders } from 'node:http';
import { promisify } from 'node:util';
import { gzip } from 'node:zlib';

interface PreparedResponse {
  status: number;
  headers: OutgoingHttpHeaders;
  body?: Buffer;
}

/** A JSON response that is serialised, compressed and hashed once, and sent many times. */
export type EncodedJson = Record<'identity' | 'gzip' | 'notModified', PreparedResponse>;

export async function encodeJson(value: unknown, cacheControl: string): Promise<EncodedJson> {
  const body = Buffer.from(JSON.stringify(value));
  const gzipBody = await promisify(gzip)(body);
  const cacheHeaders = {
    'Cache-Control': cacheControl,
    ETag: `W/"${createHash('sha256').update(body).digest('base64url').slice(0, 16)}"`,
    Vary: 'Accept-Encoding',
  };
  const headers = {
    ...cacheHeaders,
    'Content-Type': 'application/json',
    'X-Content-Type-Options': 'nosniff',
  };

  return {
    identity: { status: 200, headers: { ...headers, 'Content-Length': body.length }, body },
    gzip: {
      status: 200,
      headers: { ...headers, 'Content-Encoding': 'gzip', 'Content-Length': gzipBody.length },
      body: gzipBody,
    },
    notModified: { status: 304, headers: cacheHeaders },
  };
}

function selectResponse(request: Request, json: EncodedJson): PreparedResponse {
  const { 'if-none-match': cachedEtags, 'accept-encoding': acceptedEncodings } = request.headers;
  if (cachedEtags?.includes(String(json.notModified.headers.ETag))) return json.notModified;
  // Android sends exactly "gzip", which needs no negotiation.
  return acceptedEncodings === 'gzip' || request.acceptsEncodings('gzip')
    ? json.gzip
    : json.identity;
}

export function sendEncodedJson(request: Request, response: Response, json: EncodedJson): void {
  const { status, headers, body } = selectResponse(request, json);
  response.writeHead(status, headers).end(body);
}
