import { periodsOffered } from '@trace/domain/base/seasons/periods';
import { input } from '@trace/domain/engine/input';
import { refuse } from '@trace/domain/engine/refusals';
import type { ReactNode } from 'react';
import { z } from 'zod';
import { useCalendar } from '~/data/calendar';
import { useToday } from '~/data/today';
import { DayField } from '~/forms/day-field';
import { saveAction } from '~/forms/fields';
import { useForm } from '~/forms/use-form';
import { t } from '~/i18n/t';
import { Choice, optionsOf } from '~/ui/choice';
import { Dialog } from '~/ui/dialog';
import { Grid } from '~/ui/layout';
import type { ListParams } from '~/ui/list-params';
import { daysOf, NO_DATES, PERIOD_LABELS } from './periods';

export function DatesDialog({ params, onClose }: { params: ListParams; onClose: () => void }): ReactNode {
  const calendar = useCalendar();
  const today = useToday();
  const { period, season } = params.values;
  const [from, to] = daysOf(params.values, calendar, today);
  const choose = (dates: object): void => (params.set({ ...NO_DATES, ...dates }), onClose());
  const form = useForm({
    schema: z.object({ from: input.day.nullish(), to: input.day.nullish() }),
    defaults: { from, to },
    async save(days) {
      if (days.from && days.to && days.to < days.from) refuse('ends_before_start', { field: 'to' });
      choose(days);
    },
  });
  return (
    <Dialog
      title={t('Dates')}
      onClose={onClose}
      primary={saveAction(form, t('Show these days'))}
      actions={[Boolean(from ?? to) && { label: t('All dates'), onPress: () => choose({}) }]}
    >
      <Choice
        label={t('Period')}
        options={optionsOf<string>(PERIOD_LABELS)}
        value={period}
        onChange={(chosen) => choose({ period: chosen })}
      />
      <Choice
        label={t('Season')}
        options={periodsOffered(calendar, today).map(({ key, name }) => ({ value: key, label: name }))}
        value={season}
        onChange={(chosen) => choose({ season: chosen })}
      />
      <Grid min={200}>
        <DayField form={form} name="from" label={t('First day')} />
        <DayField form={form} name="to" label={t('Last day')} />
      </Grid>
    </Dialog>
  );
}
