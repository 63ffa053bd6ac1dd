import {compactDecrypt, CompactEncrypt} from 'jose';

/** Encrypts Apple's refresh token, which revocation needs in plain text. */
export interface TokenCipher {
  encryptToken(token: string): Promise<string>;
  decryptToken(encryptedToken: string): Promise<string>;
}

export function createTokenCipher(key: Buffer): TokenCipher {
  return {
    encryptToken(token): Promise<string> {
      return new CompactEncrypt(Buffer.from(token))
        .setProtectedHeader({alg: 'dir', enc: 'A256GCM'})
        .encrypt(key);
    },

    async decryptToken(encryptedToken): Promise<string> {
      const {plaintext} = await compactDecrypt(encryptedToken, key);
      return Buffer.from(plaintext).toString();
    },
  };
}
