import {z} from 'zod';
import type {TokenStorage} from '../types';

const credentialsSchema = z.object({userId: z.string(), token: z.string()});

/**
 * Stores `userId` beside the token. The keychain and the records are separate
 * stores, and after a crash they can name different accounts.
 */
export function writeToken(
  tokenStorage: TokenStorage,
  userId: string,
  token: string,
): Promise<void> {
  return tokenStorage.writeToken(JSON.stringify({userId, token}));
}

/**
 * Resolves to null if the keychain has no readable token for `userId`, as after
 * the restore of a device backup or the loss of Android's Keystore key.
 */
export async function readToken(
  tokenStorage: TokenStorage,
  userId: string,
): Promise<string | null> {
  try {
    const text = await tokenStorage.readToken();
    const credentials = credentialsSchema.parse(JSON.parse(text ?? ''));
    return credentials.userId === userId ? credentials.token : null;
  } catch {
    return null;
  }
}
