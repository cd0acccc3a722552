import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useWidth } from '~/ui/layout';
import { Text } from '~/ui/text';
import { makeStyles, radius, useColors } from '~/ui/theme';
import { Touchable } from '~/ui/touchable';
import { boxesPerRow, layOutFlow, type Box } from './flow-layout';
import type { Flow, FlowGroup } from './fold';

export interface GroupLook {
  title: string;
  detail: string;
  figure: string;
  onPress?: () => void;
}

interface Props {
  /** Folds the trace to the number of groups that fit in a row. */
  fold: (perRow: number) => Flow;
  look: (group: FlowGroup) => GroupLook;
  /** Goods always flow down the page, so the traced lot is at the bottom of its upstream. */
  rootAt: 'top' | 'bottom';
}

const BOX_HEIGHT = 74;

function Drawing({
  flow,
  width,
  look,
  rootAt,
}: Omit<Props, 'fold'> & { flow: Flow; width: number }): ReactNode {
  const styles = useStyles();
  const { primary } = useColors();
  const boxHeight = BOX_HEIGHT * useWindowDimensions().fontScale;
  const { boxes, bands, height } = layOutFlow(flow, { width, boxHeight, rootAt });
  return (
    <View style={{ height }}>
      <Svg aria-hidden width={width} height={height}>
        {bands.map((band) => (
          <Path key={band} d={band} fill={primary} opacity={0.3} />
        ))}
      </Svg>
      {(rootAt === 'top' ? flow.rows : [...flow.rows].reverse()).flat().map((group) => {
        const { x, y, width: boxWidth } = boxes.get(group.key) as Box;
        const { title, detail, figure, onPress } = look(group);
        const isRoot = group === flow.rows[0]?.[0];
        const style = [
          styles.box,
          isRoot && styles.root,
          { left: x, top: y, width: boxWidth, height: boxHeight },
        ];
        const words = (
          <>
            <Text variant="label" color={isRoot ? 'onPrimary' : 'ink'} numberOfLines={1} align="center">
              {title}
            </Text>
            <Text variant="small" color={isRoot ? 'onPrimary' : 'muted'} numberOfLines={1} align="center">
              {detail}
            </Text>
            <Text variant="label" color={isRoot ? 'onPrimary' : 'primary'} numberOfLines={1} align="center">
              {figure}
            </Text>
          </>
        );
        return onPress && !isRoot ? (
          <Touchable key={group.key} onPress={onPress} style={style}>
            {words}
          </Touchable>
        ) : (
          <View key={group.key} style={style}>
            {words}
          </View>
        );
      })}
    </View>
  );
}

export function FlowDiagram({ fold, ...props }: Props): ReactNode {
  const [width, onLayout] = useWidth();
  return (
    <View onLayout={onLayout}>
      {width > 0 && <Drawing flow={fold(boxesPerRow(width))} width={width} {...props} />}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  box: {
    position: 'absolute',
    justifyContent: 'center',
    paddingHorizontal: 6,
    borderWidth: 1,
    borderColor: colors.line,
    borderRadius: radius.control,
    backgroundColor: colors.surface,
  },
  root: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
