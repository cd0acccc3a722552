import { own, wordsIn, type Choice } from '@trace/domain/forms/definition';
import { nameFrom } from '@trace/domain/forms/editing';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { t } from '~/i18n/t';
import { Button, IconButton } from '~/ui/button';
import { Input, Labelled } from '~/ui/input';
import { Column, Row } from '~/ui/layout';
import { Picker } from '~/ui/picker';
import { Text } from '~/ui/text';
import { withWords, type Editing } from './editing';

const OWN_LIST = ' own';

export function ChoicesEditor({ definition, item, language, published, set, onChange }: Editing): ReactNode {
  const [limit, setLimit] = useState(12);
  if (item.source)
    return (
      <Text variant="small">{t('Its choices come from {{file}}.csv.', { file: item.source.file })}</Text>
    );
  const [list, lists] = [item.list ?? item.name, definition.lists ?? {}];
  const choices = own(lists, list) ?? [];
  const keep = (changed: Choice[], name = list): void =>
    set({ list: name }, { lists: { ...lists, [name]: changed } });
  const namesBut = (choice?: Choice): string[] =>
    choices.filter((other) => other !== choice).map(({ name }) => name);
  // Whether a choice's stored name may change with its label. It may not once it is published, or named by a
  // condition.
  const isFree = ({ name }: Choice): boolean =>
    !language &&
    !published.has(`${list} ${name}`) &&
    !definition.items.some(({ relevant }) => relevant?.includes(`'${name}'`));
  function reword(choice: Choice, text: string): void {
    const follows =
      isFree(choice) && choice.name === nameFrom(wordsIn(choice.label), namesBut(choice), 'choice');
    const name = follows ? nameFrom(text, namesBut(choice), 'choice') : choice.name;
    keep(
      choices.map((other) =>
        other === choice ? { ...choice, name, label: withWords(choice.label, language, text) } : other,
      ),
    );
  }
  // Gives the question another list of choices. If its list was missing, every question that named that list
  // gets the new one.
  const take = (other: string): void =>
    choices.length > 0 || !item.list
      ? set({ list: other })
      : onChange({
          ...definition,
          items: definition.items.map((each) => (each.list === list ? { ...each, list: other } : each)),
        });
  const otherUsers = definition.items.filter((other) => other.list === list).length;
  const options = Object.entries(lists).map(([value, each]) => ({
    value,
    label:
      each
        .slice(0, 4)
        .map(({ label }) => wordsIn(label, language))
        .join(', ') || value,
    detail: value,
  }));

  return (
    <Labelled
      label={t('Choices')}
      hint={otherUsers > 1 ? t('Other questions share these choices, and change with them.') : undefined}
    >
      {choices.slice(0, limit).map((choice, index) => (
        <Row key={index} gap={0}>
          <Column fill>
            <Input
              bare
              label={t('Choice {{number}}', { number: index + 1 })}
              placeholder={wordsIn(choice.label)}
              value={own(choice.label, language) ?? ''}
              onChangeText={(text) => reword(choice, text)}
            />
          </Column>
          <IconButton
            label={t('Remove')}
            icon={X}
            color="muted"
            onPress={() => keep(choices.filter((other) => other !== choice))}
          />
        </Row>
      ))}
      <Row wrap>
        {choices.length > limit && (
          <Button
            kind="quiet"
            label={t('Show more ({{count}} left)', { count: choices.length - limit })}
            onPress={() => setLimit(limit + 100)}
          />
        )}
        <Button
          kind="quiet"
          label={t('Add a choice')}
          icon={Plus}
          onPress={() => (
            setLimit(Math.max(limit, choices.length + 1)),
            keep([...choices, { name: nameFrom('', namesBut(), 'choice'), label: {} }])
          )}
        />
      </Row>
      {(options.length > 1 || otherUsers > 1) && (
        <Picker
          bare
          label={t('Use other choices')}
          options={[{ value: OWN_LIST, label: t('A copy of its own') }, ...options]}
          onChange={(picked) =>
            picked === OWN_LIST
              ? keep(choices, nameFrom(item.name, Object.keys(lists), 'list'))
              : take(picked ?? list)
          }
        />
      )}
    </Labelled>
  );
}
