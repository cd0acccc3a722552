import { reopenException, resolveException, resolveExceptions } from '@trace/domain/buying/rulings';
import { CLAIM_EXCEPTIONS } from '@trace/domain/claims/assess';
import { router } from 'expo-router';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Package from 'lucide-react-native/icons/package';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import User from 'lucide-react-native/icons/user';
import { useState, type ReactNode } from 'react';
import { useDevice } from '~/data/device';
import { allOf } from '~/data/queries';
import { useWorkplace } from '~/data/workplace';
import { sayProducer } from '~/features/farms/producers/labels';
import { EXCEPTION_LOOKS } from '~/features/standards/labels';
import { ChoiceField, TextField } from '~/forms/fields';
import { FormDialog } from '~/forms/form-dialog';
import { NoteDialog } from '~/forms/note-dialog';
import { useCommandForm } from '~/forms/use-command-form';
import { dotted, formatDay, formatQuantity } from '~/i18n/format';
import { plural, t } from '~/i18n/t';
import { ListScreen } from '~/lists/list-screen';
import { useList } from '~/lists/use-list';
import { Button } from '~/ui/button';
import { Dialog } from '~/ui/dialog';
import { dateCell } from '~/ui/exported';
import { Facts } from '~/ui/facts';
import { Row } from '~/ui/layout';
import { useListParams } from '~/ui/list-params';
import { tryAction } from '~/ui/overlays';
import { Badge, Notice } from '~/ui/status';
import { Text } from '~/ui/text';
import { useExceptionList, type ListedException } from './exception-list';
import { EXCEPTION_WORDS, sayException } from './kinds';
import { useAgentName } from './queries';

const titleOf = ({ kind }: ListedException): string => t(EXCEPTION_WORDS[kind].title);
const badge = ({ state }: ListedException): ReactNode => <Badge {...EXCEPTION_LOOKS[state]} />;

function ExceptionDialog({
  exception,
  onClose,
}: {
  exception: ListedException;
  onClose: () => void;
}): ReactNode {
  const { can, facility } = useWorkplace();
  const { id, kind, details, producer, lot, resolution, net_g, cause_gone } = exception;
  const agent = useAgentName(details.agent_id);
  const form = useCommandForm({
    command: resolveException,
    defaults: { exception_id: id },
    onSaved: onClose,
  });
  const remedies = [
    ...(CLAIM_EXCEPTIONS.includes(kind) && kind !== 'over_estimate'
      ? [{ value: 'restore', label: t('Restore') }]
      : []),
    { value: 'withdraw', label: t('Withdraw') },
  ];
  const leaveFor = (href: string) => () => (onClose(), router.push(href));
  const story = (
    <>
      <Text>{sayException(kind, details)}</Text>
      {(net_g !== null || agent) && (
        <Facts
          facts={[
            [t('Net weight'), net_g !== null && formatQuantity(net_g)],
            [t('Agent'), agent?.name],
            [t('Facility'), facility(details.facility_id as string | undefined)?.name],
          ]}
        />
      )}
      <Row wrap>
        {kind === 'claims_recomputed' && (
          <Button
            label={t('Certification changes')}
            icon={Package}
            onPress={leaveFor('/lots/claim-changes')}
          />
        )}
        {producer && (
          <Button
            label={sayProducer(producer)}
            icon={User}
            onPress={leaveFor(`/producers/${exception.producer_id}`)}
          />
        )}
        {exception.kind === 'visit_far_away' && exception.details.inspection_id !== undefined && (
          <Button
            label={t('Inspection')}
            icon={ClipboardCheck}
            onPress={leaveFor(`/inspections/${exception.details.inspection_id}`)}
          />
        )}
        {lot && <Button label={lot} icon={Package} onPress={leaveFor(`/lots/${exception.lot_id}`)} />}
      </Row>
    </>
  );
  const device = useDevice();
  const reopen = can(reopenException) &&
    exception.state === 'resolved' &&
    !cause_gone && {
      label: t('Open it again'),
      onPress: async () =>
        (await tryAction(() => device.run(reopenException, { exception_id: id }))) && onClose(),
    };
  const dialog = { title: titleOf(exception), onClose };
  return exception.state === 'open' && can(resolveException) ? (
    <FormDialog {...dialog} form={form} save={t('Resolve')}>
      {story}
      <TextField form={form} name="resolution" label={t('What was done')} multiline />
      {exception.purchase_id && (
        <ChoiceField
          form={form}
          name="claim"
          label={t("The purchase's certification")}
          optional
          options={remedies}
          hint={t('Every lot made from it is worked out again, and its holder is told.')}
        />
      )}
    </FormDialog>
  ) : (
    <Dialog {...dialog} actions={[reopen]}>
      {story}
      {resolution ? <Text variant="strong">{resolution}</Text> : null}
      {cause_gone && (
        <Notice tone="good">{t('Its cause is gone. It opens again if that comes back.')}</Notice>
      )}
    </Dialog>
  );
}

export function ExceptionsScreen(): ReactNode {
  const list = useList(useExceptionList(), useListParams('state'));
  const [open, setOpen] = useState<ListedException>();
  const { can } = useWorkplace();
  const [chosenIds, setChosenIds] = useState<string[]>();
  const isOpen = (row: ListedException): boolean => row.state === 'open';
  const resolveListed = async (): Promise<void> =>
    setChosenIds((await allOf(list)()).filter(isOpen).map(({ id }) => id));
  const resolveAll = can(resolveExceptions) &&
    (list.rows?.filter(isOpen).length ?? 0) > 1 && {
      label: t('Resolve all listed'),
      icon: ListChecks,
      onPress: resolveListed,
    };
  return (
    <>
      <ListScreen<ListedException>
        title={t('Exceptions')}
        count={(total) => plural(total, '{{count}} exception', '{{count}} exceptions')}
        actions={[resolveAll]}
        ages
        search={t('Search by code or producer')}
        list={list}
        selectionActions={[
          can(resolveExceptions) && { label: t('Resolve'), icon: ListChecks, onPress: resolveListed },
        ]}
        columns={[
          { title: t('What happened'), sort: 'kind', width: 240, cell: titleOf },
          { title: t('State'), sort: 'state', width: 100, cell: badge },
          {
            title: t('Opened'),
            sort: 'opened',
            width: 100,
            cell: (row) => formatDay(row.created_at),
            exported: (row) => dateCell(row.created_at),
          },
          { title: t('Producer'), sort: 'producer', width: 150, cell: (row) => sayProducer(row.producer) },
          {
            title: t('Lot'),
            sort: 'lot',
            width: 170,
            cell: (row) => row.lot,
            exported: ({ lot, kind, details, resolution }) => ({
              [t('Lot')]: lot,
              [t('Details')]: sayException(kind, details),
              [t('Resolution')]: resolution,
            }),
          },
        ]}
        item={(row) => ({
          title: titleOf(row),
          detail: dotted(
            formatDay(row.created_at),
            sayProducer(row.producer),
            row.net_g !== null && formatQuantity(row.net_g),
            row.lot,
          ),
          trailing: badge(row),
        })}
        empty={{
          icon: ShieldCheck,
          title: t('No exceptions'),
          text: t('Work that was kept, but that needs a second look, appears here.'),
        }}
        onOpen={setOpen}
      />
      {chosenIds && (
        <NoteDialog
          command={resolveExceptions}
          data={{ exception_ids: chosenIds }}
          name="resolution"
          title={t('Resolve {{count}} exceptions', { count: chosenIds.length })}
          label={t('What was done')}
          save={t('Resolve')}
          onClose={() => setChosenIds(undefined)}
          onSaved={() => list.selection.set(undefined)}
        >
          <Text color="muted">
            {t('Each of them that is open gets this answer. No certification changes.')}
          </Text>
        </NoteDialog>
      )}
      {open && <ExceptionDialog exception={open} onClose={() => setOpen(undefined)} />}
    </>
  );
}
