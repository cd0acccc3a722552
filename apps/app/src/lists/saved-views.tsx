import { mayChangeView, savedViews, viewCommands, type SavedView } from '@trace/domain/base/views';
import { router } from 'expo-router';
import Bookmark from 'lucide-react-native/icons/bookmark';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Users from 'lucide-react-native/icons/users';
import { useState, type ReactNode } from 'react';
import { withFilters } from '~/data/with-filters';
import { useWorkplace } from '~/data/workplace';
import { CheckField, TextField } from '~/forms/fields';
import { RecordEditor } from '~/forms/record-editor';
import { useArchivedLink } from '~/forms/use-archive';
import { t } from '~/i18n/t';
import { IconButton } from '~/ui/button';
import { Dialog } from '~/ui/dialog';
import { Item } from '~/ui/item';
import { Column, Row } from '~/ui/layout';
import type { ListParams } from '~/ui/list-params';
import { Text } from '~/ui/text';
import { useSavedViews } from './use-saved-views';

interface Props {
  path: string;
  params: ListParams;
  /** The columns that are chosen now. */
  columns: string | undefined;
  onClose: () => void;
}

export function ViewsDialog({ path, params, columns, onClose }: Props): ReactNode {
  const { user } = useWorkplace();
  const views = useSavedViews(path);
  const [editing, setEditing] = useState<{ stored?: SavedView }>();
  const archived = useArchivedLink(savedViews);
  const query = withFilters('', { ...params.values, columns, q: null, open: null }).slice(1) || null;

  function show(view: SavedView): void {
    const cleared = Object.fromEntries(Object.keys(params.values).map((name) => [name, null]));
    params.set({
      ...cleared,
      q: params.values.q,
      ...Object.fromEntries(new URLSearchParams(view.query ?? '')),
    });
    onClose();
  }

  if (editing)
    return (
      <RecordEditor
        stored={editing.stored}
        record={savedViews}
        commands={viewCommands}
        defaults={{ list: path, query, is_for_all: false }}
        words={{ add: t('Save this view'), edit: t('Edit view'), save: t('Save view') }}
        onClose={() => setEditing(undefined)}
        fields={(form) => (
          <>
            <TextField form={form} name="name" label={t('Name')} autoFocus />
            <CheckField form={form} name="is_for_all" label={t('Colleagues see it too')} />
          </>
        )}
      />
    );
  return (
    <Dialog
      title={t('Saved views')}
      onClose={onClose}
      primary={{ label: t('Save this view'), icon: Plus, onPress: () => setEditing({}) }}
      actions={[
        archived && {
          ...archived,
          href: undefined,
          onPress: () => (onClose(), router.push(archived.href ?? '')),
        },
      ]}
    >
      {views?.length === 0 && (
        <Text color="muted">
          {t(
            'A view keeps the filters, grouping and columns that you have set, to open them again in one step.',
          )}
        </Text>
      )}
      <Column style={{ marginHorizontal: -16 }}>
        {views?.map((view) => (
          <Row key={view.id} gap={0} style={{ paddingRight: 8 }}>
            <Column fill>
              <Item
                icon={view.is_for_all ? Users : Bookmark}
                title={view.name}
                isSelected={view.query === query}
                onPress={() => show(view)}
              />
            </Column>
            {mayChangeView(view, user.id, user.roles) && (
              <IconButton
                label={t('Edit {{name}}', { name: view.name })}
                icon={Pencil}
                onPress={() => setEditing({ stored: view })}
              />
            )}
          </Row>
        ))}
      </Column>
    </Dialog>
  );
}
