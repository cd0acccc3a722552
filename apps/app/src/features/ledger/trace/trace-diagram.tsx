import { isOrigin, type LocalTrace, type TracedLot } from '@trace/device/ledger/trace';
import { weightOf } from '@trace/domain/ledger/weight';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { sayProducer } from '~/features/farms/producers/labels';
import { countryName, dotted, formatQuantity, formatShare } from '~/i18n/format';
import { plural, t } from '~/i18n/t';
import { OptionsDialog } from '~/ui/picker';
import { FlowDiagram, type GroupLook } from './flow-diagram';
import { foldFlow, type Flow, type FlowGroup } from './fold';

function placeOf({ producer_id, producer_name, region, country, supplier }: TracedLot): string {
  if (producer_id && !producer_name) return t('Member of another section');
  return region ?? (country ? countryName(country) : (supplier ?? t('Unknown origin')));
}

/** The organization's code and the year are the same on most lots, and a small box has no room for them. */
const shortCode = (code: string): string => code.replace(/^[A-Z0-9]+-\d{4}-/, '');

const sayIntake = (lot: TracedLot): string =>
  lot.declared_countries || lot.supplier_certificate_id ? t('Supplier-declared') : shortCode(lot.code);

export function TraceDiagram({
  rootId,
  trace,
  direction,
}: {
  rootId: string;
  trace: LocalTrace;
  direction: 'upstream' | 'downstream';
}): ReactNode {
  const [opened, setOpened] = useState<{ title: string; lots: TracedLot[] }>();
  const isUpstream = direction === 'upstream';
  const lotOf = (id: string): TracedLot => trace.lots.get(id) as TracedLot;
  const isFarm = (lot: TracedLot): boolean => isUpstream && isOrigin(lot);
  const open = (id: string | null): void => router.push(`/lots/${id}`);

  function fold(perRow: number): Flow {
    // In the middle of a first sync, a lot can name one that has not arrived yet.
    const known = trace.links.filter(({ from, to }) => trace.lots.has(from) && trace.lots.has(to));
    return foldFlow({
      root: rootId,
      links: isUpstream ? known.map(({ from, to, share }) => ({ from: to, to: from, share })) : known,
      perRow,
      isOutermost: (id) => isFarm(lotOf(id)),
      kindsOf: (id) =>
        isFarm(lotOf(id)) ? [lotOf(id).producer_id ?? id, placeOf(lotOf(id))] : [lotOf(id).facility],
    });
  }

  function look({ members, kind, share }: FlowGroup): GroupLook {
    const lots = members.map(lotOf);
    const first = lots[0] as TracedLot;
    const figure = first.id === rootId ? formatQuantity(weightOf(first), first.unit) : formatShare(share);
    if (lots.length === 1) {
      const words =
        isFarm(first) && first.id !== rootId
          ? {
              title: sayProducer(first.producer_name) ?? placeOf(first),
              detail: first.producer_name ? placeOf(first) : sayIntake(first),
            }
          : { title: shortCode(first.code), detail: first.facility };
      return { ...words, figure, onPress: () => open(first.id) };
    }
    const title = (kind === first.producer_id ? sayProducer(first.producer_name) : kind) ?? t('Others');
    const detail = lots.every((lot) => lot.made_by === 'purchase')
      ? plural(lots.length, '{{count}} purchase', '{{count}} purchases')
      : plural(lots.length, '{{count}} lot', '{{count}} lots');
    return { title, detail, figure, onPress: () => setOpened({ title, lots }) };
  }

  return (
    <>
      <FlowDiagram fold={fold} look={look} rootAt={isUpstream ? 'bottom' : 'top'} />
      {opened && (
        <OptionsDialog
          title={opened.title}
          options={opened.lots.map((lot) => ({
            value: lot.id,
            label: lot.code,
            detail: dotted(
              sayProducer(lot.producer_name) ?? lot.facility,
              formatQuantity(weightOf(lot), lot.unit),
            ),
          }))}
          onPick={open}
          onClose={() => setOpened(undefined)}
        />
      )}
    </>
  );
}
