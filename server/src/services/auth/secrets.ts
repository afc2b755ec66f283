import { createHash, createHmac, randomBytes } from 'node:crypto';
import type { Config } from '../../config';

export const DEVICE_SECRET_PREFIX = 'device_';
export const SESSION_TOKEN_PREFIX = 'session_';

export function createToken(prefix = ''): string {
  return prefix + randomBytes(24).toString('base64url');
}

export function hashToken(token: string): string {
  return createHash('sha256').update(token).digest('base64url');
}

/** `purpose` separates the uses of `SECRET_KEY`, so a signature from one is invalid in another. */
export function createSignature({ SECRET_KEY }: Config, purpose: string, value: string): string {
  return createHmac('sha256', SECRET_KEY).update(`${purpose}\n${value}`).digest('base64url');
}
