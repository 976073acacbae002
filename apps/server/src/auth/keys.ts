import {hkdfSync, webcrypto} from 'node:crypto';

const KEY_LENGTH_BYTES = 32;

/** One key per purpose, so that a value made for one is never valid for another. */
export interface AuthKeys {
  accessToken: webcrypto.CryptoKey;
  refreshToken: webcrypto.CryptoKey;
  codeHash: Uint8Array;
  mailEncryption: Uint8Array;
}

function deriveKey(secret: string, purpose: string): Uint8Array {
  return new Uint8Array(
    hkdfSync('sha256', secret, '', purpose, KEY_LENGTH_BYTES),
  );
}

function deriveSigningKey(
  secret: string,
  purpose: string,
): Promise<webcrypto.CryptoKey> {
  return webcrypto.subtle.importKey(
    'raw',
    deriveKey(secret, purpose),
    {name: 'HMAC', hash: 'SHA-256'},
    false,
    ['sign', 'verify'],
  );
}

export async function deriveAuthKeys(secret: string): Promise<AuthKeys> {
  return {
    accessToken: await deriveSigningKey(secret, 'accessToken'),
    refreshToken: await deriveSigningKey(secret, 'refreshToken'),
    codeHash: deriveKey(secret, 'codeHash'),
    mailEncryption: deriveKey(secret, 'mailEncryption'),
  };
}
