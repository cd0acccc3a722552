import type { Process, ProcessType } from '@trace/domain/ledger/records';
import { cancelProcess, closeProcess, feedProcess } from '@trace/domain/processing/processes';
import { isExpectedYield } from '@trace/domain/processing/transform';
import { useLocalSearchParams } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import Scale from 'lucide-react-native/icons/scale';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState, type ReactNode } from 'react';
import { useWorkplace } from '~/data/workplace';
import { sayProducer } from '~/features/farms/producers/labels';
import { HoldNotices } from '~/features/ledger/hold-notices';
import { PROCESS_LOOKS } from '~/features/ledger/labels';
import { useLotCells } from '~/features/ledger/lot-cells';
import { lotItem, useLot, type LotRow } from '~/features/ledger/lot-rows';
import { LotsElsewhere } from '~/features/ledger/trace/part-elsewhere';
import { confirmYield } from '~/features/ledger/weight-questions';
import { FormDialog } from '~/forms/form-dialog';
import { ReasonDialog } from '~/forms/reason-dialog';
import { useCommandForm } from '~/forms/use-command-form';
import { dotted, formatMoment, formatQuantity, formatShare } from '~/i18n/format';
import { t } from '~/i18n/t';
import { useNewId } from '~/platform/ids';
import { Card } from '~/ui/card';
import { quantityCells } from '~/ui/exported';
import { Facts } from '~/ui/facts';
import { Found } from '~/ui/found';
import { Row } from '~/ui/layout';
import { RowsCard } from '~/ui/rows-card';
import { Screen } from '~/ui/screen';
import { Badge, Notice } from '~/ui/status';
import { Text } from '~/ui/text';
import { sayExpectedYield } from './process-types';
import { useLotsAmong, useProcess, useProcessClaims } from './queries';
import { StockInputs } from './stock-inputs';
import { OutputLines, useMainOutput } from './transform-lines';

interface Props {
  process: Process;
  onClose: () => void;
}

function FeedDialog({ process, onClose }: Props): ReactNode {
  const inside = useProcessClaims(process);
  const form = useCommandForm({
    command: feedProcess,
    defaults: { id: process.id, inputs: [] },
    onSaved: onClose,
  });
  return (
    <FormDialog form={form} title={t('Add inputs')} save={t('Add')} onClose={onClose}>
      <StockInputs form={form} facilityId={process.facility_id} mixedWith={inside ?? []} />
    </FormDialog>
  );
}

function CloseDialog({
  process,
  type,
  commodity_id,
  onClose,
}: Props & { type: ProcessType; commodity_id: string | undefined }): ReactNode {
  const form = useCommandForm({
    command: closeProcess,
    defaults: { id: process.id, outputs: [{ lot_id: useNewId(), commodity_id }] },
    shouldSave: async (): Promise<boolean> =>
      isExpectedYield(type, process.input_g, output_g) || confirmYield(process.input_g, output_g),
    onSaved: onClose,
  });
  const output_g = useMainOutput(form);
  return (
    <FormDialog form={form} title={t('Weigh the outputs')} save={t('Close the process')} onClose={onClose}>
      <Text color="muted">{t('{{quantity}} went in.', { quantity: formatQuantity(process.input_g) })}</Text>
      <OutputLines form={form} />
      {output_g > 0 && (
        <Notice
          tone={isExpectedYield(type, process.input_g, output_g) ? 'good' : 'warn'}
          title={t('A yield of {{yield}}', { yield: formatShare(output_g / process.input_g) })}
        >
          {sayExpectedYield(type)}
        </Notice>
      )}
    </FormDialog>
  );
}

function ProcessPage({ process, type }: { process: Process; type: ProcessType }): ReactNode {
  const { can, facility } = useWorkplace();
  const [open, setOpen] = useState<'feed' | 'close' | 'cancel'>();
  const close = (): void => setOpen(undefined);
  const { id, state, draws, input_g, output_g } = process;
  const drawn = new Map(draws.map(({ lot_id, qty_g }) => [lot_id, qty_g]));
  const inputs = useLotsAmong([...drawn.keys()], 10);
  const outputs = useLotsAmong(process.output_lot_ids);
  const lotCells = useLotCells();
  const first = useLot(draws[0]?.lot_id);
  const isOpen = state === 'open' && can(closeProcess);
  const sayDrawn = (lot: LotRow): string => formatQuantity(drawn.get(lot.id) ?? 0, lot.unit);

  const isPartial = (inputs.total ?? Infinity) < drawn.size || (state === 'closed' && outputs.total === 0);
  return (
    <Screen
      title={type.name}
      subtitle={facility(process.facility_id)?.name}
      back="/processes"
      primary={isOpen && { label: t('Weigh the outputs'), icon: Scale, onPress: () => setOpen('close') }}
      actions={[
        isOpen &&
          process.hold_ids.length === 0 && {
            label: t('Add inputs'),
            icon: Plus,
            onPress: () => setOpen('feed'),
          },
        isOpen && {
          label: t('Cancel the process'),
          icon: Undo2,
          destructive: true,
          onPress: () => setOpen('cancel'),
        },
      ]}
    >
      <HoldNotices recallIds={process.hold_ids} />
      {output_g !== null && !isExpectedYield(type, input_g, output_g) && (
        <Notice tone="warn" title={t('Unusual yield')}>
          {sayExpectedYield(type)}
        </Notice>
      )}
      <Card>
        <Row>
          <Badge {...PROCESS_LOOKS[state]} />
        </Row>
        <Facts
          facts={[
            [t('In'), formatQuantity(input_g)],
            [t('Out'), output_g !== null && formatQuantity(output_g)],
            [t('Yield'), output_g !== null && formatShare(output_g / input_g)],
            [t('Started'), formatMoment(process.opened_at)],
            [t('Ended'), process.closed_at && formatMoment(process.closed_at)],
          ]}
        />
      </Card>
      {isPartial && <LotsElsewhere from={process.opened_at} />}
      {state === 'closed' && (
        <RowsCard
          title={t('Comes out')}
          listing={outputs}
          exported={lotCells}
          item={(lot) => ({ ...lotItem(lot), href: `/lots/${lot.id}` })}
          empty={isPartial ? t('Not on this device') : t('No lots yet')}
        />
      )}
      <RowsCard
        title={t('Goes in')}
        listing={inputs}
        exported={(lot) => ({ ...lotCells(lot), ...quantityCells(drawn.get(lot.id) ?? 0, lot.unit) })}
        item={(lot) => ({
          title: lot.code,
          detail: dotted(sayProducer(lot.producer), lot.commodity),
          trailing: <Text variant="strong">{sayDrawn(lot)}</Text>,
          href: `/lots/${lot.id}`,
        })}
        empty={isPartial ? t('Not on this device') : t('No lots yet')}
      />
      {open === 'feed' && <FeedDialog process={process} onClose={close} />}
      {open === 'close' && (
        <CloseDialog process={process} type={type} commodity_id={first?.commodity_id} onClose={close} />
      )}
      {open === 'cancel' && (
        <ReasonDialog
          label={t('Cancel the process')}
          text={t('Its inputs are in stock again.')}
          command={cancelProcess}
          data={{ id }}
          onClose={close}
        />
      )}
    </Screen>
  );
}

export function ProcessDetail({ id }: { id: string }): ReactNode {
  const found = useProcess(id);
  return (
    <Found record={found} subject={id} back="/processes">
      {(both) => <ProcessPage key={id} {...both} />}
    </Found>
  );
}

export function ProcessScreen(): ReactNode {
  return <ProcessDetail id={useLocalSearchParams<{ id: string }>().id} />;
}
