import { useQuery } from '@tanstack/react-query';
import { useSegments } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useWorkplace } from '~/data/workplace';
import { reader } from '~/i18n/language';
import { t } from '~/i18n/t';
import { Dialog } from '~/ui/dialog';
import { HelpContext } from '~/ui/help-button';
import { Item } from '~/ui/item';
import { Online } from '~/ui/states';
import { Text } from '~/ui/text';
import { loadPages } from './load-pages';
import type { PageName } from './pages';
import { LinkContext, Prose } from './prose';
import { linkTarget, pageTitle, sectionOf } from './sections';
import { topicOf } from './topics';

function HelpDialog({ onClose }: { onClose: () => void }): ReactNode {
  const { user } = useWorkplace();
  const segments = useSegments();
  // Without a topic, the contents show.
  const [topic, setTopic] = useState<string | undefined>(() => topicOf(segments, user.roles));
  const manual = useQuery({ queryKey: ['manual'], queryFn: loadPages, staleTime: Infinity });
  const [name = '', anchor] = topic?.split('#') ?? [];
  const page = manual.data?.[name as PageName];

  function follow(href: string): (() => void) | undefined {
    const target = linkTarget(name, href);
    return Object.hasOwn(manual.data ?? {}, target.split('#')[0] ?? '') ? () => setTopic(target) : undefined;
  }
  return (
    // The key starts each topic at its top.
    <Dialog
      key={topic}
      title={t('Help')}
      onClose={onClose}
      actions={[
        page && { label: t('Contents'), onPress: () => setTopic(undefined) },
        Boolean(anchor) && { label: t('The whole page'), onPress: () => setTopic(name) },
      ]}
    >
      {reader().language !== 'en' && (
        <Text variant="small">
          {t('The manual is in English. Its glossary gives each word in your language.')}
        </Text>
      )}
      <Online query={manual}>
        {(pages) =>
          page ? (
            <LinkContext value={follow}>
              <Prose tokens={sectionOf(page, anchor) ?? page} />
            </LinkContext>
          ) : (
            <View>
              {Object.entries(pages).map(([each, tokens]) => (
                <Item key={each} title={pageTitle(tokens)} opens onPress={() => setTopic(each)} />
              ))}
            </View>
          )
        }
      </Online>
    </Dialog>
  );
}

/** Gives every screen its help. That opens over the screen, so that nothing typed there is lost. */
export function WithHelp({ children }: { children: ReactNode }): ReactNode {
  const [isOpen, setOpen] = useState(false);
  return (
    <HelpContext value={setOpen}>
      {children}
      {isOpen && <HelpDialog onClose={() => setOpen(false)} />}
    </HelpContext>
  );
}
