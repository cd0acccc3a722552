import { ANY_STANDARD } from '@trace/domain/claims/assess';
import { breakDown, type Part } from '@trace/domain/claims/breakdown';
import { claimableShare } from '@trace/domain/claims/custody';
import { heldClaimOf } from '@trace/domain/ledger/claimed';
import { weightOf } from '@trace/domain/ledger/weight';
import type { Standard } from '@trace/domain/standards/records';
import { appliedFamilies } from '@trace/domain/standards/standards';
import { sum } from '@trace/domain/values/quantity';
import { router } from 'expo-router';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import BadgeX from 'lucide-react-native/icons/badge-x';
import { useState, type ReactNode } from 'react';
import { useListed } from '~/data/listed';
import { useLocal } from '~/data/queries';
import type { LotRow } from '~/features/ledger/lot-rows';
import { useAreClaimsSettled } from '~/features/ledger/settled';
import { PartElsewhere } from '~/features/ledger/trace/part-elsewhere';
import { useStandards } from '~/features/standards/queries';
import { dotted, formatQuantity, formatShare } from '~/i18n/format';
import { plural, t } from '~/i18n/t';
import { Card } from '~/ui/card';
import { Dialog } from '~/ui/dialog';
import { Icon } from '~/ui/icon';
import { Item } from '~/ui/item';
import { Column } from '~/ui/layout';
import { RowsCard } from '~/ui/rows-card';
import { Loading } from '~/ui/states';
import { Meter, Notice } from '~/ui/status';
import { Text } from '~/ui/text';
import { GROUND_LABELS } from './labels';
import { readIngredients, type Named } from './queries';

/** Shares that add up to 1 may miss it by this much. */
const ROUNDING = 1e-9;

type SayMass = (share: number) => string;

function PartDialog({
  part,
  named,
  sayMass,
  onClose,
}: {
  part: Part;
  named: Map<string, Named>;
  sayMass: SayMass;
  onClose: () => void;
}): ReactNode {
  const listing = useListed(
    part.lots.map(({ lot_id, share }) => ({ id: lot_id, share })).sort((a, b) => b.share - a.share),
  );
  return (
    <Dialog title={t(GROUND_LABELS[part.ground])} onClose={onClose}>
      <RowsCard
        listing={listing}
        item={({ id, share }) => ({
          title: named.get(id)?.title ?? '',
          detail: named.get(id)?.code,
          trailing: <Text variant="strong">{sayMass(share)}</Text>,
          onPress: () => (onClose(), router.push(`/lots/${id}`)),
        })}
        empty=""
      />
    </Dialog>
  );
}

function UnderStandard({
  lot,
  standard,
  ingredients,
}: {
  lot: LotRow;
  standard?: Standard;
  ingredients: Named[];
}): ReactNode {
  const [opened, setOpened] = useState<Part>();
  const parts = breakDown(ingredients, standard?.family_id ?? ANY_STANDARD);
  const sayMass: SayMass = (share) => formatQuantity(Math.round(share * weightOf(lot)), lot.unit);
  const claimable = claimableShare(heldClaimOf(lot), useStandards() ?? [], standard?.family_id);
  const isLostByMixing = claimable === 0 && parts.some(({ ground }) => ground === 'claimed');
  return (
    <Card list title={standard?.name ?? t('Under any standard')}>
      <Column gap={8} style={{ padding: 16 }}>
        <Text variant="title">
          {t('{{claimable}} of {{all}} may be sold as certified', {
            claimable: sayMass(claimable),
            all: sayMass(1),
          })}
        </Text>
        <Meter share={claimable} />
        {isLostByMixing && (
          <Text color="muted">
            {t(
              'The standard is segregated, so certified goods are no longer certified once they are mixed with others.',
            )}
          </Text>
        )}
      </Column>
      {parts.map((part) => (
        <Item
          key={part.ground}
          leading={
            <Icon
              glyph={part.ground === 'claimed' ? BadgeCheck : BadgeX}
              color={part.ground === 'claimed' ? 'good' : 'warn'}
            />
          }
          title={t(GROUND_LABELS[part.ground])}
          detail={dotted(
            formatShare(part.share),
            plural(part.lots.length, '{{count}} lot', '{{count}} lots'),
          )}
          trailing={<Text variant="strong">{sayMass(part.share)}</Text>}
          onPress={() => setOpened(part)}
        />
      ))}
      {opened && (
        <PartDialog
          part={opened}
          named={new Map(ingredients.map((each) => [each.lot_id, each]))}
          sayMass={sayMass}
          onClose={() => setOpened(undefined)}
        />
      )}
    </Card>
  );
}

/** Why a lot has the claim that it has: under each standard, its kilograms by what earned or denied them the claim. */
export function ClaimBreakdown({ lot }: { lot: LotRow }): ReactNode {
  const held = useStandards();
  const isSettled = useAreClaimsSettled();
  const ingredients = useLocal(['ingredients', lot.id], (db) => readIngredients(db, lot.id));
  if (lot.state === 'reversed')
    return <Notice tone="neutral">{t('This lot was undone, so it is not certified.')}</Notice>;
  if (!isSettled)
    return (
      <Notice title={t('Certification being checked')}>
        {t('Certification is being worked out again after a change. Sync again in a minute.')}
      </Notice>
    );
  if (!held || !ingredients) return <Loading />;
  const families = new Set([...appliedFamilies(held), ...Object.keys(heldClaimOf(lot).claims)]);
  const named = [...families].flatMap((family) => held.find(({ family_id }) => family_id === family) ?? []);
  const restsOnOwnRules =
    named.length === 0 ||
    ingredients.some(
      ({ certified_share, claims }) => certified_share > 0 && Object.keys(claims).length === 0,
    );
  const missing = 1 - sum(ingredients, ({ share }) => share);
  return (
    <>
      {lot.held_claim && (
        <Notice>
          {t(
            'This is the certification that the goods had in stock. They were sold with the one that their credits cover.',
          )}
        </Notice>
      )}
      <PartElsewhere share={missing > ROUNDING ? missing : 0} />
      {[...named, ...(restsOnOwnRules ? [undefined] : [])].map((standard) => (
        <UnderStandard
          key={standard?.id ?? ANY_STANDARD}
          lot={lot}
          standard={standard}
          ingredients={ingredients}
        />
      ))}
    </>
  );
}
