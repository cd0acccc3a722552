import { CryptoDigestAlgorithm, CryptoEncoding, digestStringAsync, randomUUID } from 'expo-crypto';
import { Platform } from 'react-native';
import { vault } from '~/platform/vault';

const KEY = 'pkce-verifier';
const isApp = Platform.OS !== 'web';

/**
 * Where a sign-in should return to. Any app can claim a phone's link scheme, so the phone proves with PKCE
 * that it asked. The secret is stored, since the app may be closed before the link is opened.
 */
export async function returnHere(): Promise<{ app?: boolean; challenge?: string }> {
  if (!isApp) return {};
  const verifier = vault.read(KEY) ?? `${randomUUID()}-${randomUUID()}`;
  vault.write(KEY, verifier);
  const digest = await digestStringAsync(CryptoDigestAlgorithm.SHA256, verifier, {
    encoding: CryptoEncoding.BASE64,
  });
  return { app: true, challenge: digest.replaceAll('+', '-').replaceAll('/', '_').replaceAll('=', '') };
}

export const storedVerifier = (): string | undefined => (isApp && vault.read(KEY)) || undefined;

export const forgetVerifier = (): void => vault.forget(KEY);
