import { lotUrl, publicPageUrl } from '@trace/domain/ledger/label';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { useSyncStatus } from '~/data/device';
import { t } from '~/i18n/t';
import { Text } from '~/ui/text';
import { makeStyles, PAPER, radius } from '~/ui/theme';
import { useLabelLines } from './label-lines';
import type { LotRow } from './lot-rows';

export const usePublicPage = (lotId: string): string => publicPageUrl(useSyncStatus().publicUrl ?? '', lotId);

export function LotLabel({ lot }: { lot: LotRow }): ReactNode {
  const styles = useStyles();
  const { goods, claim, source } = useLabelLines()(lot);
  return (
    <View style={styles.label}>
      <View role="img" aria-label={t('QR label of lot {{code}}', { code: lot.code })}>
        <QRCode
          value={lotUrl(useSyncStatus().publicUrl ?? '', lot)}
          size={208}
          quietZone={12}
          color={PAPER.ink}
          backgroundColor={PAPER.ground}
        />
      </View>
      <Text variant="title" align="center" selectable style={styles.ink}>
        {lot.code}
      </Text>
      <Text align="center" style={styles.ink}>
        {goods}
      </Text>
      {claim && (
        <Text variant="strong" align="center" style={styles.ink}>
          {claim}
        </Text>
      )}
      <Text variant="small" align="center" style={styles.ink}>
        {source}
      </Text>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  label: {
    alignItems: 'center',
    gap: 2,
    padding: 16,
    paddingBottom: 20,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.border,
    borderRadius: radius.card,
    backgroundColor: PAPER.ground,
  },
  ink: { color: PAPER.ink },
}));
