import { ORG_TYPES } from '@trace/domain/engine/organization';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { FoundingForm } from './founding-form';

export function SetupScreen(): ReactNode {
  const { token = '' } = useLocalSearchParams<{ token?: string }>();
  return <FoundingForm path="/auth/setup" token={token} types={ORG_TYPES} />;
}
