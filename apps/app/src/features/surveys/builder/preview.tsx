import { chaptersOf } from '@trace/domain/forms/chapters';
import type { Form } from '@trace/domain/forms/compile';
import { Filling } from '@trace/domain/forms/filling';
import { wallClock } from '@trace/domain/forms/xpath/dates';
import { memo, useState, type ReactNode } from 'react';
import { t } from '~/i18n/t';
import { toast } from '~/ui/overlays';
import { Chapters } from '../filling/chapters';

interface Props {
  form: Form;
  language?: string;
  /** The index of the item that is being edited. The preview turns to its chapter. */
  selected?: number;
}

/** The form as it will be filled in. Trial answers stay while it is edited, and are never saved. */
export const Preview = memo(function Preview({ form, language, selected }: Props): ReactNode {
  const [filling, setFilling] = useState(
    () => new Filling(form, {}, { now: wallClock(new Date()), seed: 'preview', language }),
  );
  const [chapter, setChapter] = useState(0);
  const [followed, setFollowed] = useState<number>();
  if (filling.form !== form || filling.setting.language !== language)
    setFilling(new Filling(form, filling.answers, { ...filling.setting, language }));
  if (followed !== selected) {
    setFollowed(selected);
    const slot = form.slots[selected ?? -1];
    const found = chaptersOf(form).findIndex(
      ({ slots }) => slot && slots.some((each) => slot.lineage.includes(each) || each.lineage.includes(slot)),
    );
    if (found >= 0) setChapter(found);
  }
  return (
    <Chapters
      {...{ filling, chapter }}
      onChange={setFilling}
      onChapter={setChapter}
      finish={{
        label: t('Check answers'),
        onPress: () => toast(t('All is in order. A preview saves nothing.')),
      }}
    />
  );
});
