import { cropFactorAmong, kinOf } from '@trace/domain/base/crops/forms';
import type { Plot } from '@trace/domain/farms/plots/records';
import { farmActionCommands } from '@trace/domain/projects/farm-plan';
import { farmActions, type FarmAction } from '@trace/domain/projects/records';
import { useState, type ReactNode } from 'react';
import { useHeldSince } from '~/data/older';
import { useToday } from '~/data/today';
import { useWorkplace } from '~/data/workplace';
import { DayField } from '~/forms/day-field';
import { ChoiceField, TextField } from '~/forms/fields';
import { RecordEditor, type EditorProps } from '~/forms/record-editor';
import { useArchivedLink } from '~/forms/use-archive';
import { dotted, formatDay } from '~/i18n/format';
import { t } from '~/i18n/t';
import { Card } from '~/ui/card';
import { Bars } from '~/ui/charts/bars';
import { optionsOf } from '~/ui/choice';
import { RowsCard } from '~/ui/rows-card';
import { Badge } from '~/ui/status';
import { Text } from '~/ui/text';
import { FARM_ACTION_LOOKS } from './labels';
import { usePlotYields } from './plot-yields';
import { useFarmPlan } from './queries';

function ActionEditor({ plotId, ...props }: EditorProps<FarmAction> & { plotId?: string }): ReactNode {
  return (
    <RecordEditor
      {...props}
      record={farmActions}
      commands={farmActionCommands}
      defaults={{ plot_id: plotId }}
      words={{
        add: t('Agree an action'),
        edit: t('Follow up'),
        save: t('Save action'),
        name: props.stored?.text,
      }}
      fields={(form) => (
        <>
          <TextField form={form} name="text" label={t('What is to be done')} />
          <DayField form={form} name="due" label={t('Due')} />
          {props.stored && (
            <>
              <ChoiceField
                form={form}
                name="state"
                label={t('State')}
                options={optionsOf(FARM_ACTION_LOOKS)}
              />
              <TextField form={form} name="note" label={t('Found at the last visit')} optional multiline />
            </>
          )}
        </>
      )}
    />
  );
}

/** What a producer has agreed to do, on one plot or on all of theirs. */
export function FarmPlan({ producerId, plotId }: { producerId: string; plotId?: string }): ReactNode {
  const { can, reads } = useWorkplace();
  const today = useToday();
  const [open, setOpen] = useState<{ stored?: FarmAction }>();
  const listing = useFarmPlan(producerId, plotId);
  const edits = can(farmActionCommands.create);
  const archived = useArchivedLink(farmActions, ['producer_id', producerId]);
  // Actions are added on a plot's page. On the producer's page the card only lists them, so it is hidden
  // while there are none.
  if (!reads(farmActions) || (!plotId && !listing.total)) return null;
  return (
    <>
      <RowsCard
        title={t('Farm plan')}
        action={edits && Boolean(plotId) && { label: t('Agree an action'), onPress: () => setOpen({}) }}
        listing={listing}
        archived={edits && archived}
        item={(action) => ({
          title: action.text,
          detail: dotted(
            !plotId && action.ref,
            action.state === 'agreed' && action.due < today
              ? t('Overdue since {{day}}', { day: formatDay(action.due) })
              : t('Due {{day}}', { day: formatDay(action.due) }),
            action.visited_on && t('Visited on {{day}}', { day: formatDay(action.visited_on) }),
            action.note,
          ),
          trailing: <Badge {...FARM_ACTION_LOOKS[action.state]} />,
          onPress: edits ? () => setOpen({ stored: action }) : undefined,
        })}
        empty={t('Agree with the producer what to do on this plot, and by when.')}
      />
      {open && <ActionEditor {...open} plotId={plotId} onClose={() => setOpen(undefined)} />}
    </>
  );
}

/** A purchase that names no plot is spread over the producer's plots of that crop, by their areas. */
export function PlotYields({ plot }: { plot: Plot }): ReactNode {
  const { id, producer_id, commodity_id, area_ha } = plot;
  const { commodities } = useWorkplace();
  const since = useHeldSince() ?? '';
  const kin = kinOf(commodities, commodity_id);
  const inFormGrown = (formId: string): number =>
    cropFactorAmong(commodities, formId) / cropFactorAmong(commodities, commodity_id);
  const yields = usePlotYields(id, area_ha, since, kin, inFormGrown, producer_id);
  if (!yields?.length) return null;
  const most = Math.max(...yields.map(({ kg }) => kg));
  return (
    <Card title={t('Yield by season')}>
      <Bars
        bars={yields.map(({ key, name, starts, kg }) => ({
          key,
          label: /\d{4}/.test(name) ? name : dotted(name, starts.slice(0, 4)),
          share: kg / most,
          figure: t('{{kg}} kg per hectare', { kg: Math.round(kg) }),
        }))}
      />
      <Text variant="small">{t('From what was sold to us.')}</Text>
    </Card>
  );
}
