import { Device } from '@trace/device/device';
import type { Organization } from '@trace/domain/engine/organization';
import { own } from '@trace/domain/forms/definition';
import type { Answer, Inspection } from '@trace/domain/inspections/records';
import type { Requirement } from '@trace/domain/standards/records';
import { sayProducer, STATUS_LOOKS } from '~/features/farms/producers/labels';
import { photoAddress } from '~/features/photos/photo';
import { html, printHtml, type Html } from '~/features/printing/html';
import { REPORT_STYLE, typed } from '~/features/printing/report-style';
import { table } from '~/features/printing/table';
import {
  ACTION_LOOKS,
  ANSWER_LOOKS,
  formatDistance,
  formatMinutes,
  formatScore,
  INSPECTION_LOOKS,
  sayCriticalFailures,
} from '~/features/standards/labels';
import { titleOf } from '~/features/standards/queries';
import { dotted, formatDay, formatNumber } from '~/i18n/format';
import { t } from '~/i18n/t';

export type NamedInspection = Inspection & {
  producer: string;
  code: string | null;
  name: string;
  edition: string;
  inspector: string | null;
};

export const signaturesOf = ({
  subject_signature,
  inspector_signature,
}: Inspection): { label: string; key: string | null }[] => [
  { label: t('Signature of the person visited'), key: subject_signature },
  { label: t('Inspector’s signature'), key: inspector_signature },
];

/** Each question that was answered, with the answer in words. */
export const supportingAnswers = (
  { questions }: Requirement,
  { values }: Answer,
): [label: string, text: string][] =>
  questions.flatMap(({ name, label, type, choices }): [string, string][] => {
    const value = own(values ?? undefined, name);
    if (!value) return [];
    if (type === 'date') return [[label, formatDay(value)]];
    if (type === 'integer' || type === 'decimal') return [[label, formatNumber(Number(value), 6)]];
    const chosen = type === 'select_multiple' ? value.split(' ') : [value];
    return [
      [
        label,
        chosen.map((each) => choices?.find((choice) => choice.name === each)?.label ?? each).join(', '),
      ],
    ];
  });

/** A picture that is on neither this device nor a server in reach is left out. */
async function picturesOf(device: Device, keys: readonly string[]): Promise<Map<string, Html>> {
  const found = await Promise.allSettled(
    keys.map(async (key) => [key, html`<img src="${await photoAddress(device, key)}" alt="" />`] as const),
  );
  return new Map(found.flatMap((result) => (result.status === 'fulfilled' ? [result.value] : [])));
}

export async function printVisitReport(
  device: Device,
  org: Organization,
  inspection: NamedInspection,
  checklist: readonly Requirement[],
): Promise<void> {
  const { answers, status, review_note } = inspection;
  const signatures = signaturesOf(inspection);
  const pictures = await picturesOf(device, [
    ...signatures.flatMap(({ key }) => key ?? []),
    ...answers.flatMap(({ photo_keys }) => photo_keys ?? []),
  ]);
  const picture = (key: string | null): Html | string =>
    key ? (pictures.get(key) ?? t('Picture not available offline')) : '';
  const actions = await device.db
    .selectFrom('corrective_actions')
    .selectAll()
    .where('inspection_id', '=', inspection.id)
    .orderBy('due')
    .execute();
  function rowOf(requirement: Requirement): (string | Html)[] {
    const answer = answers.find(({ requirement_id }) => requirement_id === requirement.id);
    const notes = answer
      ? [...supportingAnswers(requirement, answer).map((pair) => pair.join(' ')), answer.comment]
      : [];
    return [
      dotted(requirement.code, requirement.critical && t('Critical')),
      html`${typed(requirement.text)}<i>${notes.map((note) => note && typed(note))}</i>${answer?.photo_keys?.map(picture)}`,
      answer ? html`<b>${t(ANSWER_LOOKS[answer.value].label)}</b>` : '',
    ];
  }
  const subject = sayProducer(inspection.producer);
  await printHtml(
    dotted(t('Inspection report'), subject),
    html`${REPORT_STYLE}
      <h1>${t('Inspection report')}</h1>
      <p><b>${dotted(subject, inspection.code)}</b></p>
      <p>${dotted(org.name, titleOf(inspection))}</p>
      ${table(
        [t('Date'), t('Inspector'), t('Duration'), t('Distance'), t('Score'), t('State')],
        [
          [
            formatDay(inspection.date),
            inspection.inspector ?? '',
            formatMinutes(inspection.minutes) ?? '',
            formatDistance(inspection.distance_m) ?? '',
            formatScore(inspection.score),
            dotted(t(INSPECTION_LOOKS[inspection.state].label), status && t(STATUS_LOOKS[status].label)),
          ],
        ],
      )}
      ${inspection.critical_failures > 0 && html`<p><b>${sayCriticalFailures(inspection.critical_failures)}</b></p>`}
      ${review_note && typed(review_note)}
      ${[...new Set(checklist.map(({ chapter }) => chapter))].map(
        (chapter) =>
          html`<h2>${chapter ?? t('Requirements')}</h2>
            ${table([t('Code'), t('Requirement'), t('Answer')], checklist.filter((each) => each.chapter === chapter).map(rowOf), 'answers')}`,
      )}
      ${actions.length > 0 && html`<h2>${t('Corrective actions')}</h2>`}
      ${table(
        [t('Action'), t('Due'), t('State')],
        actions.map(({ text, due, state }) => [typed(text), formatDay(due), t(ACTION_LOOKS[state].label)]),
      )}
      ${table(
        signatures.map(({ label }) => label),
        [signatures.map(({ key }) => picture(key))],
        'signatures',
      )}`,
  );
}
