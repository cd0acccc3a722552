import type { Columns } from '@trace/formats/sheets/sheet';
import { useState, type ReactNode } from 'react';
import { dotted } from '~/i18n/format';
import { t } from '~/i18n/t';
import { Card } from '~/ui/card';
import { Facts } from '~/ui/facts';
import { Grid } from '~/ui/layout';
import { Picker } from '~/ui/picker';
import { Text } from '~/ui/text';
import type { OpenFile } from './import-file';

const PLACE_FIELDS = ['shape', 'lat', 'lng', 'point'];

/** Which field each of the file's columns fills. */
export function ImportColumns({
  file: { headers, hasShapes, samples: firstRows, fields, remembered },
  columns,
  onChange,
}: {
  file: OpenFile;
  columns: Columns;
  onChange: (columns: Columns) => void;
}): ReactNode {
  const [isEditing, setEditing] = useState(false);
  if (headers.length === 0) return null;
  const options = fields
    .filter(({ key }) => !hasShapes || !PLACE_FIELDS.includes(key))
    .map(({ key, label }) => ({ value: key, label: t(label) }));
  const all = headers.map((header, index) => ({
    index,
    header: header || t('Column {{number}}', { number: index + 1 }),
    field: options.find(({ value }) => columns[value] === index),
    samples: firstRows.map((cells) => cells[index]),
  }));
  const unused = all.filter(({ field }) => !field).map(({ header }) => header);

  function assign(index: number, key: string | null): void {
    const others = Object.entries(columns).filter(([, column]) => column !== index);
    onChange({ ...Object.fromEntries(others), ...(key && { [key]: index }) });
  }

  return (
    <Card
      title={t('Columns')}
      action={{ label: isEditing ? t('Close') : t('Change columns'), onPress: () => setEditing(!isEditing) }}
    >
      {isEditing ? (
        <Grid min={220}>
          {all.map(({ index, header, field, samples }) => (
            <Picker
              key={index}
              label={header}
              hint={dotted(...samples)}
              options={[{ value: '', label: t('Leave out') }, ...options]}
              value={field?.value ?? ''}
              onChange={(key) => assign(index, key)}
            />
          ))}
        </Grid>
      ) : (
        <>
          <Facts facts={all.map(({ header, field }) => [header, field?.label])} />
          {remembered.length > 0 && (
            <Text variant="small">
              {t('As in an earlier import: {{columns}}.', { columns: remembered.join(', ') })}
            </Text>
          )}
          {unused.length > 0 && (
            <Text variant="small">
              {t(
                'Left out: {{columns}}. To keep a column, choose its field or add a custom field of that name.',
                { columns: unused.join(', ') },
              )}
            </Text>
          )}
        </>
      )}
    </Card>
  );
}
