import type { ReactNode } from 'react';
import { useLocal } from '~/data/queries';
import { t } from '~/i18n/t';
import { Notice } from '~/ui/status';
import { whatExists } from './queries';

/** Leads a new group to its first standings, and then goes. */
export function NextStep(): ReactNode {
  const has = useLocal(['certification steps'], async (db) => (await whatExists.execute(db)).rows[0]);
  if (!has || has.start) return null;
  if (!has.standard)
    return (
      <Notice
        title={t('First, choose a standard')}
        action={{ label: t('Choose a standard'), href: '/standards' }}
      >
        {t('Producers are inspected against it, and their harvests are then certified under it.')}
      </Notice>
    );
  if (!has.producer)
    return (
      <Notice
        title={t('Next, bring in your members')}
        action={{ label: t('Import producers'), href: '/import/producers' }}
      >
        {t('Your register can also hold their statuses and the dates of their last inspections.')}
      </Notice>
    );
  return (
    <Notice
      title={t('Nobody has been inspected yet')}
      action={{ label: t('New inspection'), href: '/inspections/new' }}
    >
      {t('If the group is already certified, open Certificates instead, and set the statuses in bulk.')}
    </Notice>
  );
}
