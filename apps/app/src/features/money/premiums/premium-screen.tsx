import { periodWithKey } from '@trace/domain/base/seasons/periods';
import { reversePremium } from '@trace/domain/money/premiums';
import { type Premium } from '@trace/domain/money/records';
import { setPremiumPublic } from '@trace/domain/projects/publicity';
import { sum } from '@trace/domain/values/quantity';
import { useLocalSearchParams } from 'expo-router';
import Undo from 'lucide-react-native/icons/undo-2';
import { useState, type ReactNode } from 'react';
import { useCalendar } from '~/data/calendar';
import { useOlderIfMadeBefore } from '~/data/older';
import { useWorkplace } from '~/data/workplace';
import { usePublicity } from '~/features/base/use-publicity';
import { standardName, useStandards } from '~/features/standards/queries';
import { ReasonDialog } from '~/forms/reason-dialog';
import { dotted, formatDay, formatMoney, formatQuantity } from '~/i18n/format';
import { t } from '~/i18n/t';
import { Button } from '~/ui/button';
import { Card } from '~/ui/card';
import { Facts } from '~/ui/facts';
import { Found } from '~/ui/found';
import { Row } from '~/ui/layout';
import { Screen } from '~/ui/screen';
import { Notice } from '~/ui/status';
import { useFundedProject, usePremium, usePremiumEntries, useSharing } from './queries';
import { SharesCard } from './shares';

function PremiumPage({ premium }: { premium: Premium }): ReactNode {
  const { id, commodity_id, season, standard_id, amount, currency, reversed_on } = premium;
  const { can, commodity } = useWorkplace();
  const standards = useStandards();
  const [isReversing, setReversing] = useState(false);
  const seasons = useCalendar();
  const entries = usePremiumEntries(id) ?? [];
  const reversals = new Map(entries.map((entry) => [entry.reverses_id, entry]));
  const portions = entries
    .filter(({ reverses_id }) => !reverses_id)
    .map((share) => ({
      id: share.producer_id,
      amount: share.amount,
      detail: reversals.has(share.id) ? dotted(t('Taken back'), reversals.get(share.id)?.note) : undefined,
    }));
  const certified = useSharing(commodity_id, premium)?.grams;
  const project = useFundedProject(premium.project_id);
  const publicity = usePublicity(
    setPremiumPublic,
    premium,
    t(
      'Whoever scans goods of this harvest that at least 5 of its producers grew, your buyers’ goods too, reads the amount that was shared out and roughly among how many. Nobody’s own share is shown.',
    ),
  );
  const certified_g = certified ? sum(certified.values(), Number) : premium.certified_g;
  return (
    <Screen
      kind="narrow"
      title={t('Premium')}
      subtitle={dotted(commodity(commodity_id)?.name, periodWithKey(seasons, season)?.name)}
      back="/payments"
      actions={[!reversed_on && publicity]}
    >
      {!reversed_on && certified_g !== premium.certified_g && (
        <Notice tone="warn">
          {t(
            'The season now has {{quantity}} that earn it. To share by that, take the premium back and distribute it again.',
            {
              quantity: formatQuantity(certified_g),
            },
          )}
        </Notice>
      )}
      <Card>
        <Facts
          facts={[
            [t('Amount'), formatMoney(amount, currency)],
            [
              premium.all_deliveries ? t('All deliveries') : t('Certified'),
              formatQuantity(premium.certified_g),
            ],
            [t('Rate per kg'), premium.rate_per_kg && formatMoney(premium.rate_per_kg, currency)],
            ...premium.grade_rates.map(
              ({ grade, rate_per_kg }) =>
                [grade, t('{{price}} per kg', { price: formatMoney(rate_per_kg, currency) })] as const,
            ),
            [project?.name ?? '', project && formatMoney(premium.project_amount, currency)],
            [t('Standard'), standard_id && standardName(standards, standard_id)],
            [t('Date'), formatDay(premium.date)],
            [t('Taken back'), reversed_on && formatDay(reversed_on)],
            [t('Shown to consumers'), premium.is_public && !reversed_on ? t('Yes') : null],
          ]}
        />
        {can(reversePremium) && !reversed_on && (
          <Row>
            <Button
              label={t('Take the premium back')}
              icon={Undo}
              destructive
              onPress={() => setReversing(true)}
            />
          </Row>
        )}
      </Card>
      <SharesCard portions={portions} currency={currency} isLinked />
      {isReversing && (
        <ReasonDialog
          label={t('Take the premium back')}
          text={t('Each share comes off its producer’s account. Whoever has been paid theirs then owes it.')}
          command={reversePremium}
          data={{ premium_id: id }}
          onClose={() => setReversing(false)}
        />
      )}
    </Screen>
  );
}

export function PremiumScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const found = usePremium(id);
  useOlderIfMadeBefore(id, found?.date);
  return (
    <Found record={found} back="/payments">
      {(premium) => <PremiumPage key={id} premium={premium} />}
    </Found>
  );
}
