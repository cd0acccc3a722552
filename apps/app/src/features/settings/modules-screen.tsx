import { updateOrganization } from '@trace/domain/base/organizations/settings';
import { MODULES } from '@trace/domain/engine/organization';
import type { ReactNode } from 'react';
import { useWorkplace } from '~/data/workplace';
import { MODULE_WORDS } from '~/features/base/labels';
import { FormFailure, saveAction } from '~/forms/fields';
import { ChecksField } from '~/forms/list-fields';
import { useCommandForm } from '~/forms/use-command-form';
import { t } from '~/i18n/t';
import { Card } from '~/ui/card';
import { toast } from '~/ui/overlays';
import { goBack, Screen } from '~/ui/screen';

export function ModulesScreen(): ReactNode {
  const { id, version, modules, modules_withheld } = useWorkplace().org;
  const form = useCommandForm({
    command: updateOrganization,
    // This form keeps no draft, since restored switches would look like the modules that are really on.
    draft: false,
    defaults: { id, base_version: version, modules },
    onSaved() {
      toast(t('Modules saved.'));
      goBack('/settings');
    },
  });
  const options = MODULES.map((module) => ({
    value: module,
    label: t(MODULE_WORDS[module][0]),
    detail: modules_withheld.includes(module)
      ? t("Switched off by the server's operator")
      : t(MODULE_WORDS[module][1]),
  }));
  return (
    <Screen kind="form" title={t('Modules')} back="/settings" primary={saveAction(form, t('Save modules'))}>
      <Card>
        <ChecksField
          form={form}
          name="modules"
          label={t('Switched on')}
          hint={t(
            'A module that is off keeps its records, and takes no new ones. Let devices sync before you switch one off.',
          )}
          options={options}
        />
      </Card>
      <FormFailure form={form} />
    </Screen>
  );
}
