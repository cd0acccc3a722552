import { statementCommands } from '@trace/domain/eudr/commands';
import { statementFieldsSchema, type FiledStatement, type StatementFields } from '@trace/domain/eudr/reports';
import { statements, type Statement } from '@trace/domain/exchange/records';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { SyncBadge } from '~/features/base/sync-badge';
import { CheckField, ChoiceField, NumberField, TextField } from '~/forms/fields';
import { FormDialog } from '~/forms/form-dialog';
import { useArchive, useArchivedLink } from '~/forms/use-archive';
import { useRecordForm } from '~/forms/use-command-form';
import { useForm } from '~/forms/use-form';
import { dotted } from '~/i18n/format';
import { t } from '~/i18n/t';
import { Button } from '~/ui/button';
import { Card } from '~/ui/card';
import { optionsOf } from '~/ui/choice';
import { Item, NoItems } from '~/ui/item';
import { Text } from '~/ui/text';
import { StatementCheckButton } from './desk/register';
import { ACTIVITY_LABELS } from './labels';
import { useStatements } from './queries';

interface PrepareProps {
  defaults: Partial<StatementFields>;
  prepare: (fields: StatementFields) => Promise<void>;
  onClose: () => void;
}

export function PrepareStatementDialog({ defaults, prepare, onClose }: PrepareProps): ReactNode {
  const form = useForm({
    schema: statementFieldsSchema,
    defaults: { activity: 'IMPORT', ...defaults },
    save: (fields) => prepare(fields).then(onClose),
  });
  return (
    <FormDialog
      form={form}
      title={t('Prepare a statement')}
      save={t('Download the papers')}
      onClose={onClose}
    >
      <Text color="muted">
        {t('You get these fields, the geolocation files and the dossier, to file in the EU’s system.')}
      </Text>
      <ChoiceField form={form} name="activity" label={t('Activity')} options={optionsOf(ACTIVITY_LABELS)} />
      <TextField
        form={form}
        name="hs_heading"
        label={t('HS heading')}
        inputMode="numeric"
        hint={t('2 to 6 digits. Cocoa beans are 1801, and coffee 0901.')}
      />
      <TextField form={form} name="description" label={t('Description')} />
      <NumberField form={form} name="net_mass_kg" label={t('Net mass')} suffix="kg" />
      <TextField
        form={form}
        name="eori"
        label={t('EORI number')}
        hint={t('The operator’s number with EU customs.')}
        optional={form.state.watch('activity') === 'DOMESTIC'}
      />
    </FormDialog>
  );
}

function NumbersDialog({
  lotId,
  stored,
  onClose,
}: {
  lotId: string;
  stored?: Statement;
  onClose: () => void;
}): ReactNode {
  const form = useRecordForm({
    record: statements,
    commands: statementCommands,
    stored,
    defaults: { lot_id: lotId },
    onSaved: onClose,
  });
  const archive = useArchive(statementCommands.archive, stored, stored?.reference_number ?? '', onClose);
  return (
    <FormDialog
      form={form}
      title={t('Filed statement')}
      save={t('Save')}
      actions={[archive]}
      onClose={onClose}
    >
      <Text color="muted">
        {t('Everyone who buys these goods, or what is made of them, sees both numbers.')}
      </Text>
      <TextField form={form} name="reference_number" label={t('Reference number')} autoFocus />
      <TextField form={form} name="verification_number" label={t('Verification number')} />
      <NumberField
        form={form}
        name="net_mass_kg"
        label={t('Net mass declared')}
        suffix="kg"
        hint={t('The whole lot, if left empty.')}
        optional
      />
      <CheckField form={form} name="is_suppliers" label={t('The supplier filed it')} />
    </FormDialog>
  );
}

const sayVerification = ({ verification_number: number }: Pick<Statement, 'verification_number'>): string =>
  t('Verification number {{number}}', { number });

export function Statements({ lotId, upstream }: { lotId: string; upstream: FiledStatement[] }): ReactNode {
  const [editing, edit] = useState<{ stored?: Statement }>();
  const archived = useArchivedLink(statements, ['lot_id', lotId]);
  const own = useStatements(lotId);
  return (
    <Card
      list
      title={t('Statements')}
      tool={archived && { ...archived, icon: ArchiveRestore }}
      action={{ label: t('Add numbers'), icon: Plus, onPress: () => edit({}) }}
    >
      {own?.map((stored) =>
        stored.is_suppliers ? (
          <Item
            key={stored.id}
            title={stored.reference_number}
            detail={dotted(sayVerification(stored), t('The supplier filed it'))}
            trailing={
              <>
                <StatementCheckButton {...stored} />
                <Button kind="quiet" label={t('Edit')} onPress={() => edit({ stored })} />
              </>
            }
          />
        ) : (
          <Item
            key={stored.id}
            title={stored.reference_number}
            detail={sayVerification(stored)}
            trailing={<SyncBadge state={stored.sync_state} />}
            onPress={() => edit({ stored })}
          />
        ),
      )}
      {upstream.map((filed, index) => (
        <Item
          key={index}
          title={filed.reference_number}
          detail={dotted(sayVerification(filed), t('For goods that went into this lot'))}
          trailing={<StatementCheckButton {...filed} />}
        />
      ))}
      {own?.length === 0 && upstream.length === 0 && (
        <NoItems>{t('When a statement is filed, add its two numbers here.')}</NoItems>
      )}
      {editing && <NumbersDialog lotId={lotId} {...editing} onClose={() => edit(undefined)} />}
    </Card>
  );
}
