import type { ImportKind } from '@trace/domain/imports/kinds';
import { MEDIA_TYPES } from '@trace/formats/grids/kinds';
import type { Choices } from '@trace/formats/imports/importer';
import type { Answers } from '@trace/formats/imports/open';
import type { Summary } from '@trace/formats/imports/preview';
import { router } from 'expo-router';
import Download from 'lucide-react-native/icons/download';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { useDevice } from '~/data/device';
import { useWorkplace, usualChoice } from '~/data/workplace';
import { dotted, formatHectares } from '~/i18n/format';
import { plural, t } from '~/i18n/t';
import { saveFile } from '~/platform/save-file';
import type { Action } from '~/ui/button';
import { Card } from '~/ui/card';
import { Facts } from '~/ui/facts';
import { tryAction } from '~/ui/overlays';
import { Picker } from '~/ui/picker';
import { Screen } from '~/ui/screen';
import { Loading } from '~/ui/states';
import { Meter, Notice } from '~/ui/status';
import { Text } from '~/ui/text';
import { ImportChoices, MissingSettings } from './import-choices';
import { ImportColumns } from './import-columns';
import { importRows, refusedRows, type OpenFile } from './import-file';
import { ImportRows } from './import-rows';
import { IMPORTS } from './kinds';
import { usePlan } from './use-plan';

interface Props {
  kind: ImportKind;
  file: OpenFile;
  /** The choices that the screen's address has made already. */
  given: Choices;
  chooseFile: Action;
  onTab: (name: string) => Promise<void>;
}

/** Which sheets of a workbook were read, where it has several, with a way to read one of the others. */
function SheetsRead({ tabs, onTab }: Pick<OpenFile, 'tabs'> & Pick<Props, 'onTab'>): ReactNode {
  if (!tabs || tabs.read.length + tabs.unread.length < 2) return null;
  return (
    <Card title={t('Sheets')}>
      <Facts
        facts={[
          [t('Read'), tabs.read.join(', ')],
          [t('Left out'), tabs.unread.join(', ')],
        ]}
      />
      <Picker
        label={t('Read only one sheet')}
        optional
        options={[...tabs.read, ...tabs.unread].map((name) => ({ value: name, label: name }))}
        value={null}
        onChange={(name) => name && void onTab(name)}
      />
    </Card>
  );
}

/** From the guessed columns to the outcome. Every answer is tried on the rows at once. */
export function ImportReview({ kind, file, given, chooseFile, onTab }: Props): ReactNode {
  const device = useDevice();
  const { org, liveCommodities, ownFacilities, remembered } = useWorkplace();
  const [answers, setAnswers] = useState<Answers>({
    columns: file.guess,
    choices: {
      ...given,
      currency: file.guess.currency === undefined ? org.currency : undefined,
      commodity_id: usualChoice(liveCommodities, remembered.commodity_id) ?? undefined,
      facility_id: usualChoice(ownFacilities, remembered.facility_id) ?? undefined,
    },
  });
  const answer = (change: Partial<Answers>): void => setAnswers({ ...answers, ...change });
  const [progress, setProgress] = useState<number>();
  const [outcome, setOutcome] = useState<Summary>();
  const [isCutShort, setCutShort] = useState(false);
  // An import runs to its end even if the user leaves the screen, so the file is closed only after that.
  const running = useRef(Promise.resolve());
  useEffect(() => () => void running.current.then(file.stop), [file]);

  const plan = usePlan(file, answers);
  const summary = outcome ?? plan.summary;
  const { added = 0, updated = 0, unchanged = 0, refused = 0 } = summary?.tally ?? {};
  const due = added + updated + (outcome ? 0 : (summary?.partly ?? 0));

  function start(): void {
    setProgress(0);
    running.current = importRows(device, file, setProgress)
      .then(setOutcome, () => setCutShort(true))
      .then(() => setProgress(undefined));
  }
  const saveRefused = {
    label: t('Download refused rows'),
    icon: Download,
    onPress: () =>
      tryAction(async () =>
        saveFile(`${file.name.replace(/\.\w+$/, '')} refused.csv`, await refusedRows(file), MEDIA_TYPES.csv),
      ),
  };
  const list = kind === 'checklist' ? `/standards/${given.standard_id}` : IMPORTS[kind].list;
  const isOpen = !outcome && !isCutShort && progress === undefined;
  const { columns, choices, assigned, decided } = answers;

  return (
    <Screen
      title={t(IMPORTS[kind].title)}
      subtitle={dotted(
        file.name,
        plural(file.rowCount, '{{count}} row', '{{count}} rows'),
        summary && summary.area_ha > 0 && formatHectares(summary.area_ha),
      )}
      back={list}
      actions={[
        progress === undefined && { ...chooseFile, label: t('Choose another file') },
        isOpen && refused > 0 && saveRefused,
        outcome?.importId !== undefined && {
          label: t('Review or undo'),
          href: `/imports/${outcome.importId}`,
        },
      ]}
      primary={
        outcome
          ? { label: t('Done'), onPress: () => router.replace(list) }
          : {
              label: plural(due, 'Import {{count}} row', 'Import {{count}} rows'),
              disabled: due === 0 || !isOpen,
              busy: progress !== undefined || plan.isPlanning,
              onPress: start,
            }
      }
    >
      {progress !== undefined && (
        <Card>
          <Text role="status">
            {t('Importing: {{done}} of {{total}} rows', { done: progress, total: file.rowCount })}
          </Text>
          <Meter share={progress / file.rowCount} />
        </Card>
      )}
      {isCutShort && (
        <Notice tone="bad" title={t('The import stopped part of the way')} action={chooseFile}>
          {t(
            'Check that this device has free space, then choose the file again. Rows that were saved will not double.',
          )}
        </Notice>
      )}
      {outcome && (
        <Notice
          tone={refused > 0 ? 'warn' : 'good'}
          title={t('{{imported}} imported, {{refused}} refused', { imported: due, refused })}
          action={refused > 0 ? saveRefused : undefined}
        >
          {t('{{added}} added, {{updated}} updated, {{unchanged}} unchanged.', { added, updated, unchanged })}
        </Notice>
      )}
      {isOpen && (
        <>
          {plan.failure && <Notice tone="bad">{plan.failure}</Notice>}
          {unchanged > 0 && unchanged === file.rowCount && (
            <Notice tone="good">{t('Your records already hold everything in this file.')}</Notice>
          )}
          <MissingSettings kind={kind} />
          <SheetsRead tabs={file.tabs} onTab={onTab} />
          <ImportChoices
            {...{ kind, file, columns, choices, plan }}
            onChange={(chosen) => answer({ choices: chosen })}
          />
          <ImportColumns {...{ file, columns }} onChange={(chosen) => answer({ columns: chosen })} />
        </>
      )}
      {!summary && !plan.failure && <Loading text={t('Checking the rows…')} />}
      {summary && (
        <ImportRows
          key={String(Boolean(outcome))}
          {...{ kind, file, summary, decided }}
          onDecide={
            isOpen ? (line, likeness) => answer({ decided: { ...decided, [line]: likeness } }) : undefined
          }
          startsOnRefused={Boolean(outcome) && refused > 0}
          onAssign={
            kind === 'plots' && isOpen
              ? (lines, id) =>
                  answer({
                    assigned: { ...assigned, ...Object.fromEntries(lines.map((line) => [line, id])) },
                  })
              : undefined
          }
        />
      )}
    </Screen>
  );
}
