import type { Form, Slot } from '@trace/domain/forms/compile';
import {
  ALWAYS,
  holdsItems,
  isSelect,
  own,
  wordsIn,
  type Item as FormItem,
  type ItemType,
} from '@trace/domain/forms/definition';
import { endOf, movedItem, nameFrom, withoutItem } from '@trace/domain/forms/editing';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { dotted } from '~/i18n/format';
import { t } from '~/i18n/t';
import { Button, IconButton } from '~/ui/button';
import { optionsOf } from '~/ui/choice';
import { Item } from '~/ui/item';
import { Column, Row } from '~/ui/layout';
import { confirm } from '~/ui/overlays';
import { OptionsDialog } from '~/ui/picker';
import { Notice } from '~/ui/status';
import { makeStyles, radius } from '~/ui/theme';
import { PRIVACY_WORDS, TYPE_LOOKS } from '../labels';
import { Anchor } from '../questions/scrolling';
import type { Editing } from './editing';
import { ItemEditor } from './item-editor';

/** A longer form opens with its groups folded. */
const UNFOLDED_UP_TO = 60;

interface Props extends Pick<Editing, 'about' | 'language' | 'published' | 'onChange'> {
  form: Form;
  selected: number | undefined;
  onSelect: (index: number | undefined) => void;
}

/** A form's items in their order, with the editor of one of them open under it. */
export function Outline({ form, selected, onSelect, ...editing }: Props): ReactNode {
  const styles = useStyles();
  const { definition, slots } = form;
  const { language, onChange } = editing;
  const { items } = definition;
  const [isAdding, setAdding] = useState(false);
  const [toggled, setToggled] = useState<readonly string[]>([]);
  const [isLong] = useState(items.length > UNFOLDED_UP_TO);
  const chosen = slots[selected ?? -1];
  const isFolded = (slot: Slot): boolean =>
    isLong !== toggled.includes(slot.item.name) && !chosen?.lineage.includes(slot);

  function add(type: ItemType): void {
    const item: FormItem = { type, name: '' };
    const isInside = chosen && holdsItems(chosen.item) && type !== 'group';
    // A new group is a new chapter, so it follows the one that is being worked in.
    const after = type === 'group' ? chosen?.lineage[0] : chosen;
    const at = after ? endOf(items, slots.indexOf(after)) : items.length;
    item.name = nameFrom(
      '',
      items.map(({ name }) => name),
      holdsItems(item) ? 'group' : 'question',
    );
    // Questions about a lot are open by default: a lot is no person, and only open answers travel with the
    // goods.
    if (editing.about === 'lot') item.privacy = 'open';
    item.depth = (after?.item.depth ?? 0) + Number(Boolean(isInside));
    const lists = { ...definition.lists };
    if (isSelect(item)) {
      item.list = nameFrom('', Object.keys(lists), 'list');
      lists[item.list] = ['choice', 'choice_2'].map((name) => ({ name, label: {} }));
    }
    onChange({ ...definition, lists, items: [...items.slice(0, at), item, ...items.slice(at)] });
    onSelect(at);
  }
  function move(index: number, isUp: boolean): void {
    const moved = movedItem(items, index, isUp);
    onChange({ ...definition, items: moved.items });
    onSelect(moved.index);
  }
  async function remove(index: number, name: string): Promise<void> {
    const text =
      endOf(items, index) > index + 1
        ? t('The questions in it are removed too.')
        : t('Earlier versions and their answers keep it.');
    if (
      !(await confirm({ title: t('Remove {{name}}?', { name }), text, yes: t('Remove'), destructive: true }))
    )
      return;
    onSelect(undefined);
    onChange({ ...definition, items: withoutItem(items, index) });
  }

  function line(slot: Slot, index: number): ReactNode {
    const { item, lineage, privacy } = slot;
    if (lineage.slice(0, -1).some(isFolded)) return null;
    const isOpen = slot === chosen;
    const title = wordsIn(item.label, language).slice(0, 140) || item.name;
    const set: Editing['set'] = (patch, rest) =>
      onChange({
        ...definition,
        ...rest,
        items: items.map((each) => (each === item ? { ...item, ...patch } : each)),
      });
    const toggle = (): void =>
      setToggled(
        toggled.includes(item.name) ? toggled.filter((name) => name !== item.name) : [...toggled, item.name],
      );
    return (
      <Column
        key={index}
        style={[
          styles.line,
          { marginLeft: Math.min(lineage.length - 1, 4) * 12 },
          holdsItems(item) && styles.group,
          isOpen && styles.open,
        ]}
      >
        {isOpen && <Anchor to="reveal" />}
        <Row gap={0}>
          <Column fill>
            <Item
              icon={TYPE_LOOKS[item.type].icon}
              title={title}
              detail={dotted(
                t(TYPE_LOOKS[item.type].label),
                item.required === ALWAYS && t('Required'),
                item.relevant && t('Has a condition'),
                item.privacy && t(PRIVACY_WORDS[privacy].label),
                language && item.label && !own(item.label, language) && t('Not translated'),
              )}
              onPress={() => onSelect(isOpen ? undefined : index)}
            />
          </Column>
          {slot.children.length > 0 && !chosen?.lineage.includes(slot) && (
            <IconButton
              label={isFolded(slot) ? t('Unfold') : t('Fold')}
              icon={isFolded(slot) ? ChevronRight : ChevronDown}
              color="muted"
              onPress={toggle}
            />
          )}
        </Row>
        {isOpen && (
          <Column gap={16} style={styles.editor}>
            <ItemEditor {...editing} {...{ definition, index, item, privacy, set }} />
            {form.problems
              .filter(({ name }) => name === item.name)
              .map((flaw, at) => (
                <Notice key={at} tone="warn">
                  {t(flaw.sentence, flaw.values)}
                </Notice>
              ))}
            <Row wrap gap={0}>
              <Button label={t('Add next')} icon={Plus} onPress={() => setAdding(true)} />
              <Column fill />
              <IconButton
                label={t('Move up')}
                icon={ArrowUp}
                disabled={index === 0}
                onPress={() => move(index, true)}
              />
              <IconButton label={t('Move down')} icon={ArrowDown} onPress={() => move(index, false)} />
              <IconButton label={t('Remove')} icon={Trash} color="bad" onPress={() => remove(index, title)} />
            </Row>
          </Column>
        )}
      </Column>
    );
  }

  return (
    <Column gap={6}>
      {slots.map(line)}
      <Button
        label={t('Add a question')}
        icon={Plus}
        onPress={() => (onSelect(undefined), setAdding(true))}
      />
      {isAdding && (
        <OptionsDialog
          title={t('Add a question')}
          options={optionsOf(TYPE_LOOKS)}
          onPick={(type) => add(type as ItemType)}
          onClose={() => setAdding(false)}
        />
      )}
    </Column>
  );
}

const useStyles = makeStyles((colors) => ({
  line: {
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.line,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
  },
  group: { backgroundColor: colors.sunken },
  open: { borderColor: colors.primary, backgroundColor: colors.surface },
  editor: { padding: 16, borderTopWidth: 1, borderTopColor: colors.line },
}));
