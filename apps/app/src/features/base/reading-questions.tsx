import type { RefusalCode } from '@trace/domain/engine/refusals';
import type { Reading } from '@trace/formats/plots/read-plots';
import type { ReactElement } from 'react';
import { readEntry } from '~/i18n/format';
import { t } from '~/i18n/t';
import { Choice } from '~/ui/choice';
import { Input } from '~/ui/input';

/** What has two meanings in a file, given the problems that reading it raised. A question stays once it has an answer. */
export function readingQuestions(
  raised: readonly RefusalCode[],
  answers: Reading,
  set: (change: Reading) => void,
): ReactElement[] {
  const asks = (code: RefusalCode, answer: keyof Reading): boolean =>
    raised.includes(code) || answer in answers;
  return [
    asks('crs_needed', 'crs') && (
      <Input
        key="crs"
        label={t('Coordinate system')}
        hint={t('Such as EPSG:32630 for UTM zone 30 north. Whoever mapped the plots knows it.')}
        autoCapitalize="none"
        onChangeText={(text) => set({ crs: /\d{4}|\+proj/.test(text) ? text : undefined })}
      />
    ),
    asks('coordinates_swapped', 'swap') && (
      <Choice
        key="swap"
        label={t('Are latitude and longitude swapped in this file?')}
        options={[
          { value: 'true', label: t('Yes, swap them') },
          { value: 'false', label: t('No, they are right') },
        ]}
        value={answers.swap?.toString()}
        onChange={(answer) => set({ swap: answer === 'true' })}
      />
    ),
    asks('area_unit_unsized', 'unit_ha') && (
      <Input
        key="unit_ha"
        label={t('Hectares in one unit of area')}
        hint={t('A manzana is about 0.7 ha in Central America.')}
        inputMode="decimal"
        onChangeText={(text) => set({ unit_ha: Number(readEntry(text, true)) || undefined })}
      />
    ),
    asks('cell_number_ambiguous', 'decimal') && (
      <Choice
        key="decimal"
        label={t('Decimal mark')}
        options={[
          { value: '.', label: t('Point: 1,234.5') },
          { value: ',', label: t('Comma: 1.234,5') },
        ]}
        value={answers.decimal}
        onChange={(decimal) => set({ decimal: decimal ?? undefined })}
      />
    ),
    asks('cell_date_ambiguous', 'dates') && (
      <Choice
        key="dates"
        label={t('Order of dates')}
        options={[
          { value: 'dmy', label: t('Day first: 31/12') },
          { value: 'mdy', label: t('Month first: 12/31') },
        ]}
        value={answers.dates}
        onChange={(dates) => set({ dates: dates ?? undefined })}
      />
    ),
  ].filter((question) => question !== false);
}
