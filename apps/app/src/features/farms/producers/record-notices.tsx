import { producerCommands } from '@trace/domain/farms/producers/commands';
import type { Producer } from '@trace/domain/farms/producers/records';
import type { ReactNode } from 'react';
import { useDevice } from '~/data/device';
import { useWorkplace } from '~/data/workplace';
import { dotted, formatDay } from '~/i18n/format';
import { t } from '~/i18n/t';
import { tryAction } from '~/ui/overlays';
import { Notice } from '~/ui/status';
import { sayProducer } from './labels';
import { useMergedRecords, useSuffixedCodes } from './queries';

/** Says that a producer's code got a suffix, until someone edits them or has taken note. */
export function SuffixNotice({ producer }: { producer: Producer }): ReactNode {
  const device = useDevice();
  const { can } = useWorkplace();
  const { id, version, name, code, wanted_code, deleted_at } = producer;
  if (!wanted_code || deleted_at || !can(producerCommands.update)) return null;
  const takeNote = (): Promise<boolean> =>
    tryAction(() => device.run(producerCommands.update, { id, base_version: version }));
  return (
    <Notice
      tone="warn"
      title={t('{{name}} has the code {{code}}', { name, code })}
      action={{ label: t('Keep this code'), onPress: takeNote }}
    >
      {t(
        'Another device had registered {{code}} meanwhile. Check that these are two people, and print the card again.',
        { code: wanted_code },
      )}
    </Notice>
  );
}

/** On Home, for whoever registered them. */
export function MySuffixedCodes(): ReactNode {
  const { user } = useWorkplace();
  const suffixed = useSuffixedCodes(user.id);
  return suffixed?.map((producer) => <SuffixNotice key={producer.id} producer={producer} />);
}

export function MergedRecords({ producerId }: { producerId: string }): ReactNode {
  const twins = useMergedRecords(producerId);
  return twins?.map(({ id, name, code, merge_reason, deleted_at }) => (
    <Notice key={id} tone="neutral">
      {dotted(
        t('Merged with {{name}} ({{code}})', { name: sayProducer(name), code }),
        deleted_at && formatDay(deleted_at),
        merge_reason,
      )}
    </Notice>
  ));
}
