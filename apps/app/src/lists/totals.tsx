import type { ReactNode } from 'react';
import { t } from '~/i18n/t';
import { Row } from '~/ui/layout';
import { Text } from '~/ui/text';
import { makeStyles } from '~/ui/theme';
import { sayTotal } from './summary';
import { useGroups, type Slice } from './use-list';

/** The sums of every row that matches, also of those that are not on screen. */
export function Totals({ slice }: { slice: Slice<unknown> }): ReactNode {
  const styles = useStyles();
  const [whole] = useGroups(slice, 'whole') ?? [];
  return (
    <Row wrap role="group" aria-label={t('Totals')} justify="flex-end" style={styles.bar}>
      {slice.measures.map((measure, at) => (
        <Text key={measure.label} variant="small" style={styles.total}>
          {`${measure.label}  `}
          <Text variant="strong">{whole ? sayTotal(measure, whole.totals[at]) : '…'}</Text>
        </Text>
      ))}
    </Row>
  );
}

const useStyles = makeStyles((colors) => ({
  total: { marginLeft: 8 },
  bar: {
    paddingRight: 16,
    paddingVertical: 8,
    borderTopWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.sunken,
  },
}));
