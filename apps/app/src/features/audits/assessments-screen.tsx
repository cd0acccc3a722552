import { requestAssessment } from '@trace/domain/audits/assessments';
import type { Assessment } from '@trace/domain/audits/records';
import { isActivePartner } from '@trace/domain/base/organizations/partners';
import { monthsAfter } from '@trace/domain/values/calendar';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { useToday } from '~/data/today';
import { useWorkplace } from '~/data/workplace';
import { ASSESSMENT_LOOKS, formatScore } from '~/features/standards/labels';
import { titleOf, useStandards } from '~/features/standards/queries';
import { DayField } from '~/forms/day-field';
import { PickerField, TextField } from '~/forms/fields';
import { FormDialog } from '~/forms/form-dialog';
import { useCommandForm } from '~/forms/use-command-form';
import { dotted, formatDay } from '~/i18n/format';
import { t } from '~/i18n/t';
import { useNewId } from '~/platform/ids';
import { dateCell, inPercent } from '~/ui/exported';
import { TwoColumns } from '~/ui/layout';
import { RowsCard } from '~/ui/rows-card';
import { Screen } from '~/ui/screen';
import { Badge } from '~/ui/status';
import { useActivePartners, useAssessments } from './queries';

function RequestDialog({ onClose }: { onClose: () => void }): ReactNode {
  const offered = useStandards()?.filter(({ applied, state }) => applied && state === 'published');
  const partners = useActivePartners()?.filter(isActivePartner);
  const form = useCommandForm({
    command: requestAssessment,
    defaults: { id: useNewId(), due: monthsAfter(useToday(), 1) },
    onSaved: onClose,
  });
  return (
    <FormDialog form={form} title={t('Ask a supplier')} save={t('Send request')} onClose={onClose}>
      <PickerField
        form={form}
        name="supplier_org_id"
        label={t('Supplier')}
        hint={t('One of your partners.')}
        options={partners?.map(({ partner_org_id, name }) => ({ value: partner_org_id, label: name ?? '' }))}
      />
      <PickerField
        form={form}
        name="standard_id"
        label={t('Standard')}
        hint={t('Publish your own code under Standards first. The supplier gets a copy.')}
        options={offered?.map((each) => ({ value: each.id, label: titleOf(each) }))}
      />
      <DayField form={form} name="due" label={t('Due')} />
      <TextField form={form} name="note" label={t('Note')} optional multiline />
    </FormDialog>
  );
}

function AssessmentsCard({
  side,
  title,
  empty,
}: {
  side: 'buyer' | 'supplier';
  title: string;
  empty: string;
}): ReactNode {
  const { org } = useWorkplace();
  const standards = useStandards();
  const listing = useAssessments(side, org.id);
  const nameOf = (row: Assessment): string => (side === 'buyer' ? row.supplier_name : row.buyer_name);
  const standardOf = (row: Assessment): string | undefined =>
    standards?.find(({ id }) => id === row.standard_id)?.name;
  return (
    <RowsCard
      {...{ title, listing, empty }}
      exported={(row) => ({
        [t('Partner')]: nameOf(row),
        [t('Standard')]: standardOf(row),
        [t('Due')]: dateCell(row.due),
        [t('State')]: t(ASSESSMENT_LOOKS[row.state].label),
        [inPercent(t('Score'))]: row.score,
      })}
      item={(row) => ({
        title: nameOf(row),
        detail: dotted(
          standardOf(row),
          row.answered_on ? formatScore(row.score) : t('Due {{day}}', { day: formatDay(row.due) }),
          row.critical_failures > 0 && t('Critical failure'),
        ),
        trailing: <Badge {...ASSESSMENT_LOOKS[row.state]} />,
        href: `/assessments/${row.id}`,
      })}
    />
  );
}

export function AssessmentsScreen(): ReactNode {
  const { can } = useWorkplace();
  const [isAsking, setAsking] = useState(false);
  return (
    <Screen
      title={t('Self-assessments')}
      subtitle={t('Suppliers answer a buyer’s own code')}
      back="/sites"
      primary={
        can(requestAssessment) && { label: t('Ask a supplier'), icon: Plus, onPress: () => setAsking(true) }
      }
    >
      <TwoColumns>
        <AssessmentsCard
          side="buyer"
          title={t('Asked of your suppliers')}
          empty={t('You have asked nobody yet.')}
        />
        <AssessmentsCard
          side="supplier"
          title={t('Asked by your buyers')}
          empty={t('No buyer has asked you.')}
        />
      </TwoColumns>
      {isAsking && <RequestDialog onClose={() => setAsking(false)} />}
    </Screen>
  );
}
