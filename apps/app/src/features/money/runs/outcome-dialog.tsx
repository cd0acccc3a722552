import type { ReactNode } from 'react';
import { dotted } from '~/i18n/format';
import { sayProblem, t } from '~/i18n/t';
import { Dialog } from '~/ui/dialog';
import { Facts } from '~/ui/facts';
import { Notice } from '~/ui/status';
import { Text } from '~/ui/text';
import type { RunOutcome } from './results';

const MOST_SHOWN = 100;

export function RunOutcomeDialog({
  outcome: { paid, failed, pending, refused, unread },
  onClose,
}: {
  outcome: RunOutcome;
  onClose: () => void;
}): ReactNode {
  return (
    <Dialog title={t('Results of the payment run')} onClose={onClose}>
      <Notice tone={refused.length > 0 ? 'warn' : 'good'}>
        {t('{{paid}} paid, {{failed}} failed, {{pending}} still waiting, {{refused}} refused here', {
          paid,
          failed,
          pending,
          refused: refused.length,
        })}
      </Notice>
      <Facts facts={[[t('Left out'), unread.join(', ')]]} />
      {refused.slice(0, MOST_SHOWN).map(({ line, code, problem }) => (
        <Text key={line}>
          {dotted(t('Row {{line}}', { line }), code, problem.details.column?.toString(), sayProblem(problem))}
        </Text>
      ))}
    </Dialog>
  );
}
