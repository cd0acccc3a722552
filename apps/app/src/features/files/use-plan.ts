import type { Answers } from '@trace/formats/imports/open';
import type { Summary } from '@trace/formats/imports/preview';
import { useEffect, useState } from 'react';
import { useWorkplace } from '~/data/workplace';
import { sayError } from '~/i18n/t';
import { resultOf, type OpenFile } from './import-file';

export interface Plan {
  summary?: Summary;
  failure?: string;
  /** True while a new plan is being worked out. The other fields then still describe the earlier answers. */
  isPlanning: boolean;
}

/** What the file would do under these answers. It is worked out for one set at a time, and skips outdated ones. */
export function usePlan({ preview }: OpenFile, answers: Answers): Plan {
  const [made, setMade] = useState<Omit<Plan, 'isPlanning'> & { answers: Answers }>();
  const { org, user } = useWorkplace();
  const [sender] = useState({
    orgId: org.id,
    actor: { user_id: user.id, roles: user.roles, facility_ids: user.facility_ids },
  });
  const [asked, setAsked] = useState(answers);
  if (made?.answers === asked && asked !== answers) setAsked(answers);
  useEffect(() => {
    preview
      .plan(asked, sender)
      .then(resultOf)
      .then(
        (summary) => setMade({ answers: asked, summary }),
        (error: unknown) => setMade({ answers: asked, failure: sayError(error) }),
      );
  }, [preview, asked, sender]);
  return { summary: made?.summary, failure: made?.failure, isPlanning: made?.answers !== answers };
}
