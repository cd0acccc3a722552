import { useState, type ReactNode } from 'react';
import { t } from '~/i18n/t';
import { Button } from '~/ui/button';
import { Column, Row } from '~/ui/layout';
import { Notice } from '~/ui/status';

interface Props {
  /** What can be done without them. */
  meanwhile: string;
  /** Shows the way at once, where it is known to be needed. */
  isNeeded?: boolean;
}

/** What to do about an organization that cannot be found. Only a server's operator adds one. */
export function NotOnServer({ meanwhile, isNeeded }: Props): ReactNode {
  const [isAsked, setAsked] = useState(false);
  if (!isAsked && !isNeeded)
    return (
      <Row>
        <Button label={t('They are not on this server')} onPress={() => setAsked(true)} />
      </Row>
    );
  return (
    <Column gap={8}>
      <Notice title={t('To bring them onto this server')}>
        {t(
          'Send whoever runs it their name, their country, what kind of organization they are, and their admin’s email. The command “org create” adds them. Their admin then signs in with that email, and you will find them here.',
        )}
      </Notice>
      <Notice tone="neutral" title={t('Until then')}>
        {meanwhile}
      </Notice>
    </Column>
  );
}
