import type { RequestListener } from 'node:http';
import { gzipSync } from 'node:zlib';

const OVERSIZED_BODY = Buffer.alloc(5 * 1024 * 1024, ' ');

/** The ways in which an HTTP source fails, with the error that the collector must record. */
export const SOURCE_FAULTS: {
  name: string;
  handleRequest: RequestListener;
  expectedError: RegExp;
}[] = [
  { name: 'hangs', handleRequest: () => undefined, expectedError: /timeout/ },
  {
    name: 'hangs after the headers',
    handleRequest: (_, response) => response.write('{'),
    expectedError: /timeout/,
  },
  {
    name: 'answers 403',
    handleRequest: (_, response) => response.writeHead(403).end(),
    expectedError: /403/,
  },
  {
    name: 'answers 429',
    handleRequest: (_, response) => response.writeHead(429).end(),
    expectedError: /429/,
  },
  {
    name: 'sends an empty reply',
    handleRequest: (_, response) => response.end(),
    expectedError: /JSON|Neither/,
  },
  {
    name: 'sends a truncated reply',
    handleRequest: (_, response) =>
      response.writeHead(200, { 'Content-Length': 100 }).write('{"co', () => response.destroy()),
    expectedError: /closed/,
  },
  {
    name: 'sends an oversized reply',
    handleRequest: (_, response) => response.end(OVERSIZED_BODY),
    expectedError: /exceeds/,
  },
  {
    name: 'sends a reply that is oversized once decompressed',
    handleRequest: (_, response) =>
      response.writeHead(200, { 'Content-Encoding': 'gzip' }).end(gzipSync(OVERSIZED_BODY)),
    expectedError: /exceeds/,
  },
];
