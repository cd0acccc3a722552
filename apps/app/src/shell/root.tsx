import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import type { ErrorBoundaryProps } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Suspense, type ReactNode } from 'react';
import { useLanguage } from '~/i18n/language';
import { t } from '~/i18n/t';
import { Pages } from '~/platform/pages';
import { SafeArea } from '~/platform/safe-area';
import { useStartup } from '~/platform/startup';
import { Overlays } from '~/ui/overlays';
import { Empty, Loading } from '~/ui/states';

/** The device knows better than the browser whether the server answers, and retries on its own schedule. */
export const newQueryClient = (): QueryClient =>
  new QueryClient({ defaultOptions: { queries: { networkMode: 'always', retry: false } } });

const signedOutQueries = newQueryClient();

export function Root(): ReactNode {
  const isReady = useStartup();
  const language = useLanguage();
  if (!isReady || !language) return null;
  return (
    <QueryClientProvider client={signedOutQueries}>
      <StatusBar style="light" />
      <SafeArea>
        <Suspense fallback={<Loading />}>
          <Pages />
        </Suspense>
        <Overlays />
      </SafeArea>
    </QueryClientProvider>
  );
}

export function Crash({ retry }: ErrorBoundaryProps): ReactNode {
  return (
    <Empty
      icon={TriangleAlert}
      title={t('This screen could not be shown')}
      text={t('Your saved work is safe on this device.')}
      action={{ label: t('Try again'), onPress: retry }}
    />
  );
}
