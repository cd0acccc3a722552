import type { Finding } from '@trace/domain/certification/records';
import type { ReactNode } from 'react';
import { formatDay } from '~/i18n/format';
import { t } from '~/i18n/t';
import { Button, type Action } from '~/ui/button';
import { Column, Row } from '~/ui/layout';
import { Badge } from '~/ui/status';
import { Text } from '~/ui/text';
import { FINDING_LOOKS, SEVERITY_LOOKS } from '../labels';

export function FindingRow({
  finding,
  title,
  action,
}: {
  finding: Finding;
  title: string;
  action?: Action | false;
}): ReactNode {
  return (
    <Column gap={6} align="flex-start" style={{ paddingHorizontal: 16, paddingVertical: 12 }}>
      <Row wrap>
        <Text variant="strong">{title}</Text>
        <Badge {...SEVERITY_LOOKS[finding.severity]} />
        <Badge {...FINDING_LOOKS[finding.state]} />
        <Text variant="small">{formatDay(finding.date)}</Text>
      </Row>
      <Text>{finding.text}</Text>
      {finding.response ? (
        <Text color="muted">{t('Answer: {{response}}', { response: finding.response })}</Text>
      ) : null}
      {finding.state === 'open' && action && <Button {...action} />}
    </Column>
  );
}
