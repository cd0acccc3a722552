import type { Form } from '@trace/domain/forms/compile';
import type { Definition } from '@trace/domain/forms/definition';
import { sayFlaw, type Flaw } from '@trace/domain/forms/flaws';
import { fileKey } from '@trace/domain/forms/lists';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import Paperclip from 'lucide-react-native/icons/paperclip';
import { useState, type ReactNode } from 'react';
import { plural, t } from '~/i18n/t';
import { loadFormats } from '~/platform/load-formats';
import { pickFile } from '~/platform/pick-file';
import { Button } from '~/ui/button';
import { Card } from '~/ui/card';
import { Icon } from '~/ui/icon';
import { Item } from '~/ui/item';
import { tryAction } from '~/ui/overlays';

const AT_FIRST = 6;

interface Props {
  title: string;
  flaws: readonly Flaw[];
  stops?: boolean;
  onOpen?: (flaw: Flaw) => void;
}

export function Flaws({ title, flaws, stops, onOpen }: Props): ReactNode {
  const [limit, setLimit] = useState(AT_FIRST);
  if (flaws.length === 0) return null;
  return (
    <Card list title={title}>
      {flaws.slice(0, limit).map((flaw, index) => (
        <Item
          key={index}
          leading={<Icon glyph={stops ? CircleAlert : Info} color={stops ? 'bad' : 'info'} />}
          title={t(flaw.sentence, flaw.values)}
          detail={sayFlaw({ ...flaw, sentence: '' }, t)}
          onPress={onOpen && (() => onOpen(flaw))}
        />
      ))}
      {flaws.length > limit && (
        <Button
          kind="quiet"
          label={t('Show more ({{count}} left)', { count: flaws.length - limit })}
          onPress={() => setLimit(limit + 100)}
        />
      )}
    </Card>
  );
}

/** The lists that a form needs or has. A file is attached under the name that the form asks for, whatever its own. */
export function AttachedLists({
  form: { definition, missingFiles },
  onChange,
}: {
  form: Form;
  onChange: (files: Definition['files']) => void;
}): ReactNode {
  const names = [...missingFiles, ...Object.keys(definition.files ?? {})].sort();
  if (names.length === 0) return null;
  async function attach(name: string): Promise<void> {
    const file = await pickFile();
    if (file)
      onChange({
        ...definition.files,
        [fileKey(name)]: await (await loadFormats()).readFormList(await file.read(), file.name),
      });
  }
  return (
    <Card list title={t('Attached lists')}>
      {names.map((name) => {
        const rows = missingFiles.includes(name) ? undefined : definition.files?.[name]?.rows.length;
        return (
          <Item
            key={name}
            icon={Paperclip}
            title={`${name}.csv`}
            detail={rows === undefined ? t('Missing') : plural(rows, '{{count}} row', '{{count}} rows')}
            trailing={
              <Button
                label={rows === undefined ? t('Attach') : t('Replace')}
                onPress={() => tryAction(() => attach(name))}
              />
            }
          />
        );
      })}
    </Card>
  );
}
