import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { ScanButton } from '~/features/scanning/scanner';
import { sayError, t } from '~/i18n/t';
import { setServerUrl } from '~/platform/server-url';
import { Column, Row } from '~/ui/layout';
import { Text } from '~/ui/text';

const PASS = /^(https?:\/\/[^/]+)\/sign-in\?token=(pass_[\w-]+)$/;

/** Reads the QR that an admin shows. In a browser, the phone's own camera opens it as a link. */
export function ScanPass({ connect }: { connect: (address: string) => Promise<void> }): ReactNode {
  async function take(text: string): Promise<string | void> {
    const [, address, token] = PASS.exec(text) ?? [];
    if (!address) return t('This is not a sign-in QR.');
    return connect(address).then(() => router.replace(`/sign-in?token=${token}`), sayError);
  }
  return (
    setServerUrl && (
      <Row>
        <Column fill>
          <Text color="muted">{t('No email? Ask your admin to show you a sign-in QR.')}</Text>
        </Column>
        <ScanButton label={t('Scan a sign-in QR')} onScan={take} />
      </Row>
    )
  );
}
