import { SIGN_IN_CODE_LENGTH } from '@morocota/core';
import { createHash, createHmac, randomBytes, randomInt } from 'node:crypto';

export function generateCode(): string {
  return String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
}

export function generateToken(): string {
  return randomBytes(32).toString('base64url');
}

/** A token has 256 random bits, so an unkeyed hash is enough. */
export function hashToken(token: string): Buffer {
  return createHash('sha256').update(token).digest();
}

/** For values with little entropy, which an unkeyed hash would not protect. */
export function computeHmac(secret: string, ...values: string[]): Buffer {
  return createHmac('sha256', secret).update(JSON.stringify(values)).digest();
}
