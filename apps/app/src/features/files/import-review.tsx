import { sum } from '@trace/domain/quantity';
import { MEDIA_TYPES } from '@trace/formats/exports/kinds';
import type { Choices, PlannedRow } from '@trace/formats/imports/importer';
import type { ImportKind } from '@trace/formats/imports/kinds';
import { router } from 'expo-router';
import Download from 'lucide-react-native/icons/download';
import { useMemo, useState, type ReactNode } from 'react';
import { useDevice } from '~/data/device';
import { newId } from '~/data/ids';
import { useWorkplace, usualChoice } from '~/data/workplace';
import { dotted, formatHectares } from '~/i18n/format';
import { plural, sayError, t } from '~/i18n/t';
import { saveFile } from '~/platform/save-file';
import type { Action } from '~/ui/button';
import { Card } from '~/ui/card';
import { tryAction } from '~/ui/overlays';
import { Screen } from '~/ui/screen';
import { Meter, Notice } from '~/ui/status';
import { Text } from '~/ui/text';
import { ImportChoices } from './import-choices';
import { ImportColumns } from './import-columns';
import { importRows, sayInFile, type OpenFile } from './import-file';
import { ImportRows } from './import-rows';
import { IMPORTS } from './kinds';

interface Props {
  kind: ImportKind;
  file: OpenFile;
  /** What the address already says. */
  given: Choices;
  chooseFile: Action;
}

/** From the guessed columns to the outcome. Every answer is tried on the rows at once. */
export function ImportReview({ kind, file, given, chooseFile }: Props): ReactNode {
  const [device, { liveCommodities, ownFacilities, remembered }] = [useDevice(), useWorkplace()];
  const { formats, importer, sheet, held, fields } = file;
  const [columns, setColumns] = useState(() => importer.guess(sheet, fields));
  const [choices, setChoices] = useState<Choices>({
    ...given,
    commodity_id: usualChoice(liveCommodities, remembered.commodity_id) ?? undefined,
    facility_id: usualChoice(ownFacilities, remembered.facility_id) ?? undefined,
  });
  const [assigned, setAssigned] = useState<Record<number, string | undefined>>({});
  const [progress, setProgress] = useState<number>();
  const [outcome, setOutcome] = useState<PlannedRow[]>();
  const [isCutShort, setCutShort] = useState(false);

  const plan = useMemo((): { rows: PlannedRow[]; failure?: string } => {
    try {
      return { rows: sheet.rows.map(importer.planner({ sheet, columns, held, choices, assigned, newId })) };
    } catch (error) {
      return { rows: [], failure: sayError(error) };
    }
  }, [importer, sheet, columns, held, choices, assigned]);
  const rows = outcome ?? plan.rows;
  const { added, updated, unchanged, refused } = formats.tally(rows);
  const due = added + updated;

  async function start(): Promise<void> {
    setProgress(0);
    await importRows(device, file, plan.rows, setProgress).then(setOutcome, () => setCutShort(true));
    setProgress(undefined);
  }
  const saveRefused = {
    label: t('Download refused rows'),
    icon: Download,
    onPress: () =>
      tryAction(() =>
        saveFile(
          `${file.name.replace(/\.\w+$/, '')} refused.csv`,
          formats.writeRefused(sheet, rows, (problem) => sayInFile(problem, fields)),
          MEDIA_TYPES.csv,
        ),
      ),
  };
  const list = kind === 'checklist' ? `/standards/${given.standard_id}` : IMPORTS[kind].list;
  const isOpen = !outcome && !isCutShort && progress === undefined;
  const area = sum(rows, ({ area_ha }) => area_ha ?? 0);

  return (
    <Screen
      title={t(IMPORTS[kind].title)}
      subtitle={dotted(
        file.name,
        plural(sheet.rows.length, '{{count}} row', '{{count}} rows'),
        area > 0 && formatHectares(area),
      )}
      back={list}
      actions={[progress === undefined && chooseFile, isOpen && refused > 0 && saveRefused]}
      primary={
        outcome
          ? { label: t('Done'), onPress: () => router.replace(list) }
          : {
              label: plural(due, 'Import {{count}} row', 'Import {{count}} rows'),
              disabled: due === 0 || !isOpen,
              busy: progress !== undefined,
              onPress: start,
            }
      }
    >
      {progress !== undefined && (
        <Card>
          <Text role="status">
            {t('Importing: {{done}} of {{total}} rows', { done: progress, total: rows.length })}
          </Text>
          <Meter share={progress / rows.length} />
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
          {unchanged > 0 && unchanged === rows.length && (
            <Notice tone="good">{t('Your records already hold everything in this file.')}</Notice>
          )}
          <ImportColumns {...{ file, columns }} onChange={setColumns} />
          <ImportChoices {...{ kind, file, columns, rows, choices }} onChange={setChoices} />
        </>
      )}
      {!plan.failure && (
        <ImportRows
          key={String(Boolean(outcome))}
          {...{ file, rows }}
          startsOnRefused={Boolean(outcome) && refused > 0}
          onAssign={
            kind === 'plots' && isOpen
              ? (lines, id) =>
                  setAssigned({ ...assigned, ...Object.fromEntries(lines.map((line) => [line, id])) })
              : undefined
          }
        />
      )}
    </Screen>
  );
}
