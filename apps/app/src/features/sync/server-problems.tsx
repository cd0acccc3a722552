import type { ServerProblem, ServerStatus } from '@trace/domain/base/organizations/server-status';
import type { ReactNode } from 'react';
import { useOnline } from '~/data/queries';
import { useWorkplace } from '~/data/workplace';
import { msg, t } from '~/i18n/t';
import { Notice } from '~/ui/status';

const PROBLEMS: Record<ServerProblem, string> = {
  backup_late: msg('The server has missed its nightly backup. Its disk may be full; tell its operator.'),
  clock_jumped: msg(
    'The server’s clock has jumped, so it takes no changes for now. Nothing is lost; tell its operator.',
  ),
};

/** For admins, while they are online. */
export const useServerStatus = (): ServerStatus | undefined =>
  useOnline<ServerStatus>('/api/server-status', { enabled: useWorkplace().user.roles.includes('admin') })
    .data;

export function ServerProblems(): ReactNode {
  return useServerStatus()?.problems.map((problem) => (
    <Notice key={problem} tone="bad">
      {t(PROBLEMS[problem])}
    </Notice>
  ));
}
