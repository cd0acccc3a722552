import type { Membership } from '@trace/domain/base/organizations/session';
import Building from 'lucide-react-native/icons/building-2';
import type { ReactNode } from 'react';
import { ORG_TYPE_LABELS } from '~/features/base/labels';
import { t } from '~/i18n/t';
import { Card } from '~/ui/card';
import { Item } from '~/ui/item';

export function OrganizationList({
  title,
  organizations,
  onPick,
}: {
  title?: string;
  organizations: Membership[];
  onPick: (orgId: string) => void;
}): ReactNode {
  return (
    <Card list title={title}>
      {organizations.map(({ org_id, name, type }) => (
        <Item
          key={org_id}
          icon={Building}
          title={name}
          detail={t(ORG_TYPE_LABELS[type])}
          opens
          onPress={() => onPick(org_id)}
        />
      ))}
    </Card>
  );
}
