import UserSearch from 'lucide-react-native/icons/user-search';
import { BY_CODE } from '@trace/domain/buying/guests';
import { producers } from '@trace/domain/farms/producers/records';
import { mayLack } from '@trace/domain/replica/placements';
import type { ReactNode } from 'react';
import { useSyncStatus } from '~/data/device';
import { ProducerField } from '~/features/farms/producers/producer-picker';
import { useProducer } from '~/features/farms/producers/queries';
import { TextField } from '~/forms/fields';
import type { Form } from '~/forms/use-form';
import { t } from '~/i18n/t';
import { Button } from '~/ui/button';
import { Row } from '~/ui/layout';
import { Notice } from '~/ui/status';

interface Props {
  form: Form;
  error?: string;
  onPick: () => void;
}

/** The seller of a purchase: one of the device's producers or, by card or code, a member of another section. */
export function SellerFields({ form, error, onPick }: Props): ReactNode {
  const { held } = useSyncStatus();
  const id = form.state.watch('producer_id') as string | null | undefined;
  const producer = useProducer(id);
  const takesGuests = mayLack(held, producers);

  function choose(producerId: string | null): void {
    for (const name of ['seller_code', 'seller_name']) form.state.setValue(name, null);
    form.state.setValue('producer_id', producerId, { shouldDirty: true });
    form.state.clearErrors('producer_id');
    onPick();
  }

  if (takesGuests && id && producer === null)
    return (
      <>
        <Notice
          title={t('A member of another section')}
          action={{ label: t('Choose one of yours'), onPress: () => choose(null) }}
        >
          {t(
            'The server decides whether they are certified when this syncs. Keep these goods apart until then.',
          )}
        </Notice>
        {id === BY_CODE && (
          <TextField
            form={form}
            name="seller_code"
            label={t('Member code')}
            autoCapitalize="characters"
            autoFocus
          />
        )}
        <TextField
          form={form}
          name="seller_name"
          label={t('Name')}
          hint={t('As it is on their card.')}
          autoCapitalize="words"
        />
      </>
    );

  return (
    <>
      <ProducerField
        form={form}
        name="producer_id"
        label={t('Producer')}
        error={error}
        onPick={onPick}
        takesAnyCard={takesGuests}
      />
      {takesGuests && !id && (
        <Row>
          <Button label={t('From another section')} icon={UserSearch} onPress={() => choose(BY_CODE)} />
        </Row>
      )}
    </>
  );
}
