import type { ReactNode } from 'react';
import { Photo } from '~/features/photos/photo';
import { t } from '~/i18n/t';
import { Row } from '~/ui/layout';

export function EvidencePhotos({ keys }: { keys: readonly string[] | null | undefined }): ReactNode {
  if (!keys?.length) return null;
  return (
    <Row wrap>
      {keys.map((key) => (
        <Photo key={key} photoKey={key} label={t('Evidence photo')} />
      ))}
    </Row>
  );
}
