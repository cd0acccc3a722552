import { answerDiligence } from '@trace/domain/due-diligence/assessments';
import type { RegisterLine } from '@trace/domain/due-diligence/reports';
import type { Statement } from '@trace/domain/exchange/records';
import { toGrams } from '@trace/domain/values/quantity';
import { hasWords } from '@trace/domain/values/text';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState, type ReactNode } from 'react';
import { useDevice } from '~/data/device';
import { useVerdict } from '~/data/eudr';
import { useListed } from '~/data/listed';
import { useWorkplace } from '~/data/workplace';
import { PendingDeliveries } from '~/features/suppliers/pending-deliveries';
import { dotted, formatDay, formatQuantity } from '~/i18n/format';
import { t } from '~/i18n/t';
import { Button } from '~/ui/button';
import { dateCell } from '~/ui/exported';
import { SearchInput } from '~/ui/input';
import { tryAction } from '~/ui/overlays';
import { RowsCard } from '~/ui/rows-card';
import { Online } from '~/ui/states';
import { Badge } from '~/ui/status';
import { Text } from '~/ui/text';
import { CHECK_LOOKS, SYSTEM_LABELS } from '../diligence/words';
import { useStatementCheck } from './queries';

type Numbers = Pick<Statement, 'reference_number' | 'verification_number'>;

/** What the EU's system last said of a supplier's numbers, and the way to ask it. */
export function StatementCheckButton({ reference_number, verification_number }: Numbers): ReactNode {
  const device = useDevice();
  const { can } = useWorkplace();
  const [isBusy, setBusy] = useState(false);
  const last = useStatementCheck(reference_number, verification_number);

  async function verify(): Promise<void> {
    setBusy(true);
    await tryAction(() =>
      device.api
        .post('/api/eudr/verification', { reference_number, verification_number })
        .then(() => device.sync()),
    );
    setBusy(false);
  }

  return (
    <>
      {last && <Badge {...CHECK_LOOKS[last.result]} />}
      {last && (
        <Text variant="small">
          {dotted(last.system === 'training' && t(SYSTEM_LABELS.training), formatDay(last.checked_at))}
        </Text>
      )}
      {can(answerDiligence) && (
        <Button kind="quiet" label={t('Verify')} icon={ShieldCheck} busy={isBusy} onPress={verify} />
      )}
    </>
  );
}

const sayKg = (kg: number): string => formatQuantity(toGrams(kg));

function Lines({ title, lines, empty }: { title: string; lines: RegisterLine[]; empty: string }): ReactNode {
  return (
    <RowsCard
      title={title}
      listing={useListed(lines, 20)}
      exported={(line) => ({
        [t('Reference number')]: line.reference_number,
        [t('Verification number')]: line.verification_number,
        [t('Date')]: dateCell(line.recorded_at),
        [t('Lot')]: line.lot_code,
        [t('Commodity')]: line.commodity,
        [t('Supplier')]: line.supplier,
        [`${t('Net mass declared')} (kg)`]: line.declared_kg,
        [`${t('Remaining')} (kg)`]: line.left_kg,
      })}
      item={(line) => ({
        title: line.reference_number,
        detail: dotted(line.supplier, line.lot_code, line.commodity, formatDay(line.recorded_at)),
        href: `/lots/${line.lot_id}?view=eudr`,
        trailing: (
          <>
            <Text variant="strong" color={line.left_kg < 0 ? 'bad' : 'ink'}>
              {line.left_kg < 0
                ? t('{{mass}} too much has gone', { mass: sayKg(-line.left_kg) })
                : t('{{mass}} left', { mass: sayKg(line.left_kg) })}
            </Text>
            <Text variant="small">{t('of {{mass}}', { mass: sayKg(line.declared_kg) })}</Text>
          </>
        ),
      })}
      empty={empty}
    />
  );
}

export function Register(): ReactNode {
  const [typed, setTyped] = useState('');
  return (
    <Online query={useVerdict<{ items: RegisterLine[]; pending: number }>('/api/eudr/register')}>
      {({ items, pending }) => {
        const lines = items.filter((line) =>
          hasWords(dotted(line.reference_number, line.lot_code, line.supplier, line.commodity), typed),
        );
        return (
          <>
            <PendingDeliveries count={pending} />
            {items.length > 0 && <SearchInput label={t('Search')} value={typed} onChangeText={setTyped} />}
            <Lines
              title={t('Your statements')}
              lines={lines.filter(({ is_suppliers }) => !is_suppliers)}
              empty={t('Those that you file for real show here, and those whose numbers you add to a lot.')}
            />
            <Lines
              title={t('Suppliers’ statements')}
              lines={lines.filter(({ is_suppliers }) => is_suppliers)}
              empty={t('Those that come with your suppliers’ goods show here.')}
            />
          </>
        );
      }}
    </Online>
  );
}
