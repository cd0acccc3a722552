import type { Device } from '@trace/device/device';
import { Unreachable } from '@trace/device/link/server-api';
import type { Command } from '@trace/domain/engine/command';
import { refuse, type Problem } from '@trace/domain/engine/refusals';
import type { ImportKind } from '@trace/domain/imports/kinds';
import { commandOfType } from '@trace/domain/modules';
import { checkSize } from '@trace/formats/files/limits';
import type { Read } from '@trace/formats/files/stored';
import type { RowChange } from '@trace/formats/imports/importer';
import type { OrRefused, Outline, Summary } from '@trace/formats/imports/preview';
import type { Field } from '@trace/formats/sheets/sheet';
import { storedIn } from '~/data/stored';
import { sayProblem, t } from '~/i18n/t';
import { newId } from '~/platform/ids';
import type { PickedFile } from '~/platform/pick-file';
import { startPreview, type StartedPreview } from '~/platform/preview';
import { toast } from '~/ui/overlays';

/** A file that has been read. Whoever opened it must call `stop`, which ends its worker. */
export interface OpenFile extends Outline, StartedPreview {
  id: string;
  name: string;
  picked: PickedFile;
}

export const resultOf = <Result>(answer: OrRefused<Result>): Result =>
  answer.refusal ? refuse(answer.refusal.code, answer.refusal.details) : answer.result;

/** A row must not pass for new because the purchase that it repeats is of a season that this device lacks. */
const completeIn =
  (device: Device): Read =>
  async (query) => {
    if (query.covering && !(await device.reachBack(query.covering))) {
      toast(t('This file reaches into earlier seasons, which need a connection.'));
      throw new Unreachable();
    }
    return storedIn(device.db)(query);
  };

export async function openFile(
  device: Device,
  kind: ImportKind,
  file: PickedFile,
  tab?: string,
): Promise<OpenFile> {
  checkSize(file.size);
  const started = await startPreview();
  try {
    const outline = await started.preview.open(
      { kind, bytes: await file.read(), name: file.name, sheet: tab },
      started.callback(completeIn(device)),
    );
    return { ...started, ...resultOf(outline), id: newId(), name: file.name, picked: file };
  } catch (error) {
    started.stop();
    throw error;
  }
}

export function importRows(
  device: Device,
  { preview, callback }: OpenFile,
  onProgress: (done: number) => void,
): Promise<Summary> {
  async function apply(changes: RowChange[]): Promise<(Problem | undefined)[]> {
    // Lets the screen draw its progress.
    await new Promise((resolve) => setTimeout(resolve));
    const results = await device.runAll(
      changes.map(({ type, data }) => ({ command: commandOfType(type) as Command, data })),
    );
    return results.map(({ problem }) => problem && { code: problem.code, details: problem.details });
  }
  return preview.run(callback(apply), callback(onProgress));
}

export function sayInFile(problem: Problem, fields: readonly Field[]): string {
  const { column, field } = problem.details;
  const place =
    column || (problem.code.startsWith('field_') && fields.find(({ key }) => key === field)?.label);
  return place ? `${place}: ${sayProblem(problem)}` : sayProblem(problem);
}

export const refusedRows = ({ preview, callback, fields }: OpenFile): Promise<Uint8Array> =>
  preview.writeRefused(
    callback(async (rows: Problem[][]) =>
      rows.map((problems) => problems.map((problem) => sayInFile(problem, fields)).join(' ')),
    ),
  );
