import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';
import { useSession } from '~/data/session';
import { screenNamed } from './lazy-screens';

const SignedIn = screenNamed('SignedIn');

/** Sends a visitor to sign in before any of the app behind it is loaded. */
export function Gate(): ReactNode {
  return useSession() ? <SignedIn /> : <Redirect href="/sign-in" />;
}
