import type { OAuthProvider } from '@alcove/shared/contract/calendarConnections';
import { createCipheriv, createDecipheriv, randomBytes } from 'node:crypto';
import type { Config } from '../../config';
import { createSignature } from '../auth/secrets';
import { CalendarError } from './CalendarError';

const FORMAT_VERSION = 'v1';
const ALGORITHM = 'aes-256-gcm';
const CIPHER_OPTIONS = { authTagLength: 16 };
const NONCE_BYTES = 12;

export interface OAuthCredentials {
  provider: OAuthProvider;
  accessToken: string;
  refreshToken: string;
}

export interface CalDavCredentials {
  provider: 'apple' | 'caldav';
  homeUrl: string;
  username: string;
  password: string;
}

export type Credentials = OAuthCredentials | CalDavCredentials | { provider: 'link'; url: string };

/** Each connection has its own key, so ciphertext that is copied to another row is unreadable. */
function deriveKey(config: Config, connectionId: string): Buffer {
  return Buffer.from(createSignature(config, 'calendar credentials', connectionId), 'base64url');
}

export function encryptCredentials(
  config: Config,
  connectionId: string,
  credentials: Credentials,
): string {
  const nonce = randomBytes(NONCE_BYTES);
  const cipher = createCipheriv(ALGORITHM, deriveKey(config, connectionId), nonce, CIPHER_OPTIONS);
  const ciphertext = Buffer.concat([cipher.update(JSON.stringify(credentials)), cipher.final()]);
  const parts = [nonce, cipher.getAuthTag(), ciphertext].map((part) => part.toString('base64url'));
  return [FORMAT_VERSION, ...parts].join('.');
}

/** After a change of `SECRET_KEY`, this throws the error that asks the member to reconnect. */
export function decryptCredentials(config: Config, connectionId: string, text: string) {
  const [, nonce = '', tag = '', ciphertext = ''] = text.split('.');
  const key = deriveKey(config, connectionId);
  try {
    const decipher = createDecipheriv(
      ALGORITHM,
      key,
      Buffer.from(nonce, 'base64url'),
      CIPHER_OPTIONS,
    );
    decipher.setAuthTag(Buffer.from(tag, 'base64url'));
    const json = decipher.update(ciphertext, 'base64url', 'utf8') + decipher.final('utf8');
    return JSON.parse(json) as Credentials;
  } catch {
    throw new CalendarError('calendar_unauthorized', 'SECRET_KEY does not decrypt the credentials');
  }
}
