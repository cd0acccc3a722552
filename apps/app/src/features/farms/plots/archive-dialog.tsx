import { isFlagged } from '@trace/domain/eudr/mistakes';
import type { Screening } from '@trace/domain/eudr/reports';
import { plotCommands } from '@trace/domain/farms/plots/commands';
import type { Plot } from '@trace/domain/farms/plots/records';
import type { ReactNode } from 'react';
import { useHasEudr } from '~/data/eudr';
import { useOnline } from '~/data/queries';
import { useWorkplace } from '~/data/workplace';
import { PhotosInput } from '~/features/photos/photos-input';
import { ChoiceField, TextField, useField } from '~/forms/fields';
import { FormDialog } from '~/forms/form-dialog';
import { useCommandForm } from '~/forms/use-command-form';
import { sayProblem, t } from '~/i18n/t';
import { Notice } from '~/ui/status';

/** Asks why a plot goes, since that decides whether what was bought already came from it. */
export function ArchivePlotDialog({ plot, onClose }: { plot: Plot; onClose: () => void }): ReactNode {
  const { user } = useWorkplace();
  const hasEudr = useHasEudr();
  const found = useOnline<Screening>(`/api/eudr/plots/${plot.id}`, { enabled: hasEudr }).data;
  const hasLoss = Boolean(found && isFlagged(found));
  const isManager = user.roles.includes('ims_manager');
  const form = useCommandForm({
    command: plotCommands.archive,
    defaults: { id: plot.id, why: plot.mistake ? 'mistake' : 'ended' },
    toData: ({ id, why, evidence, photo_keys }) => ({
      id,
      mistake: why === 'mistake',
      ...(why === 'mistake' && { evidence, photo_keys }),
    }),
    onSaved: onClose,
  });
  const [photos] = useField<string[]>(form, 'photo_keys');
  const why = form.state.watch('why') as string | undefined;
  return (
    <FormDialog
      form={form}
      title={t('Why does this plot go?')}
      save={plot.deleted_at ? t('Save') : t('Archive')}
      onClose={onClose}
    >
      <ChoiceField
        form={form}
        name="why"
        label={t('Reason')}
        options={[
          { value: 'ended', label: t('It is no longer farmed') },
          { value: 'mistake', label: t('It was mapped by mistake'), disabled: hasLoss && !isManager },
        ]}
        hint={
          why === 'mistake'
            ? t('It counts for no purchase, and leaves every EU file.')
            : t('It stays behind the purchases made up to now, and in their EU files.')
        }
      />
      {hasLoss && <Notice tone="warn">{sayProblem({ code: 'mistake_needs_manager', details: {} })}</Notice>}
      {why === 'mistake' && isManager && (
        <>
          <TextField form={form} name="evidence" label={t('Evidence')} optional={!hasLoss} multiline />
          <PhotosInput {...photos} label={t('Photos')} optional />
        </>
      )}
    </FormDialog>
  );
}
