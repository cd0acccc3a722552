import type { UseQueryResult } from '@tanstack/react-query';
import { Refusal } from '@trace/domain/engine/refusals';
import type { ReactNode } from 'react';
import { t } from '~/i18n/t';
import { Online } from '~/ui/states';
import { Notice } from '~/ui/status';
import { useFindingsOn } from './evidence';
import { FindingsCard } from './findings-card';
import type { Subject } from '@trace/domain/inspections/subjects';

/** What this auditing body has found on a producer or a site. Its own findings are on the device. */
export function OwnFindings({ subject }: { subject: Subject }): ReactNode {
  return <FindingsCard title={t('Findings')} findings={useFindingsOn(subject) ?? []} />;
}

interface Props<Result> {
  query: UseQueryResult<Result>;
  /** Its findings still show when the evidence cannot be read. */
  subject?: Subject;
  children: (result: Result) => ReactNode;
}

/** Like `Online`, for another organization's evidence. The server answers "not found" once access has ended. */
export function Audited<Result>({ query, subject, children }: Props<Result>): ReactNode {
  const isClosed = query.error instanceof Refusal && query.error.code === 'no_such_record';
  return (
    <>
      {isClosed ? (
        <Notice tone="warn">
          {t(
            'This is not open to you. If your access has ended, ask the organization’s admin to give it again.',
          )}
        </Notice>
      ) : (
        <Online query={query}>{children}</Online>
      )}
      {query.isError && subject && <OwnFindings subject={subject} />}
    </>
  );
}
