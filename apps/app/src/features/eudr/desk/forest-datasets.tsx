import type { ForestHoldings } from '@trace/domain/due-diligence/reports';
import { refuse } from '@trace/domain/engine/refusals';
import FileUp from 'lucide-react-native/icons/file-up';
import Grid2x2 from 'lucide-react-native/icons/grid-2x2';
import Layers from 'lucide-react-native/icons/layers';
import { useState, type ReactNode } from 'react';
import { z } from 'zod';
import { useDevice } from '~/data/device';
import { useVerdict } from '~/data/eudr';
import { withFilters } from '~/data/with-filters';
import { ChoiceField } from '~/forms/fields';
import { FormDialog } from '~/forms/form-dialog';
import { useForm } from '~/forms/use-form';
import { dotted } from '~/i18n/format';
import { msg, plural, t } from '~/i18n/t';
import { pickFile, type PickedFile } from '~/platform/pick-file';
import { Button } from '~/ui/button';
import { Card } from '~/ui/card';
import { optionsOf } from '~/ui/choice';
import { Labelled } from '~/ui/input';
import { Item, NoItems } from '~/ui/item';
import { Row } from '~/ui/layout';
import { confirm, tryAction } from '~/ui/overlays';
import { Online } from '~/ui/states';
import { Text } from '~/ui/text';

const KIND_LABELS: Record<string, string> = {
  loss: msg('Years of forest loss'),
  forest: msg('Forest in 2020'),
  protected: msg('Protected areas'),
};

function AddDialog({ onAdded, onClose }: { onAdded: () => void; onClose: () => void }): ReactNode {
  const { api } = useDevice();
  const [file, setFile] = useState<PickedFile>();
  const form = useForm({
    schema: z.object({ kind: z.string() }),
    defaults: { kind: 'loss' },
    async save({ kind }) {
      if (!file) refuse('forest_file_needed');
      await api.upload(withFilters('/api/eudr/forest', { kind, name: file.name }), await file.read());
      onAdded();
      onClose();
    },
  });
  return (
    <FormDialog form={form} title={t('Add forest data')} save={t('Add')} onClose={onClose}>
      <Text color="muted">
        {t(
          'It counts for your own plots and your suppliers’. It fills gaps, and never clears a plot in which the server’s data found loss.',
        )}
      </Text>
      <ChoiceField form={form} name="kind" label={t('Kind')} options={optionsOf(KIND_LABELS)} />
      <Labelled
        label={t('File')}
        hint={
          form.state.watch('kind') === 'protected'
            ? t('Any map file in degrees.')
            : t('A GeoTIFF tile, such as Hansen’s “lossyear” or the JRC’s forest cover.')
        }
      >
        {file && <Text variant="strong">{file.name}</Text>}
        <Row>
          <Button
            label={file ? t('Choose another file') : t('Choose a file')}
            icon={FileUp}
            onPress={async () => setFile((await pickFile()) ?? file)}
          />
        </Row>
      </Labelled>
    </FormDialog>
  );
}

export function ForestDatasets(): ReactNode {
  const { api } = useDevice();
  const query = useVerdict<ForestHoldings>('/api/eudr/forest');
  const [isAdding, setAdding] = useState(false);

  async function remove({ id, name }: ForestHoldings['datasets'][number]): Promise<void> {
    const question = {
      title: t('Remove {{name}}?', { name }),
      text: t('Plots are screened again without it. You can add the file again.'),
      yes: t('Remove'),
    };
    if (await confirm({ ...question, destructive: true }))
      await tryAction(() => api.send('DELETE', `/api/eudr/forest/${id}`).then(() => query.refetch()));
  }

  return (
    <Online query={query}>
      {({ datasets, missing }) => (
        <>
          {missing.length > 0 && (
            <Card list title={t('Missing tiles')}>
              <NoItems>
                {t(
                  'No data covers these plots. Download the “lossyear” tile of this name from the Global Forest Change dataset, and add it here.',
                )}
              </NoItems>
              {missing.map(({ tile, plots: count }) => (
                <Item
                  key={tile}
                  icon={Grid2x2}
                  title={tile}
                  detail={plural(count, '{{count}} plot', '{{count}} plots')}
                />
              ))}
            </Card>
          )}
          <Card
            list
            title={t('Forest data')}
            action={{ label: t('Add forest data'), icon: FileUp, onPress: () => setAdding(true) }}
          >
            {datasets.map((dataset) => (
              <Item
                key={dataset.id}
                icon={Layers}
                title={dataset.name}
                detail={dotted(
                  t(KIND_LABELS[dataset.kind] ?? ''),
                  !dataset.is_own && t('For the whole server'),
                )}
                trailing={
                  dataset.is_own && (
                    <Button kind="quiet" destructive label={t('Remove')} onPress={() => remove(dataset)} />
                  )
                }
              />
            ))}
            {datasets.length === 0 && (
              <NoItems>{t('There is none yet, so no plot can be screened.')}</NoItems>
            )}
          </Card>
          {isAdding && <AddDialog onAdded={() => void query.refetch()} onClose={() => setAdding(false)} />}
        </>
      )}
    </Online>
  );
}
