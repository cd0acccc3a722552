import { Children, createContext, useState, type ReactNode } from 'react';
import { View, type LayoutChangeEvent, type ViewProps, type ViewStyle } from 'react-native';

interface Props extends ViewProps {
  gap?: number;
  /** Takes the room that its siblings leave, and shrinks when there is none. */
  fill?: boolean;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  wrap?: boolean;
}

const FILL = { flex: 1, minWidth: 0 };

export function Column({ gap = 0, fill, align, justify, wrap, style, ...props }: Props): ReactNode {
  return (
    <View
      {...props}
      style={[
        { gap, alignItems: align, justifyContent: justify, flexWrap: wrap ? 'wrap' : undefined },
        fill && FILL,
        style,
      ]}
    />
  );
}

export function Row({ gap = 8, align = 'center', style, ...props }: Props): ReactNode {
  return <Column {...props} gap={gap} align={align} style={[{ flexDirection: 'row' }, style]} />;
}

/** True in a grid's cell, where a card grows to the height of those beside it. */
export const InGrid = createContext(false);

/** Children side by side while each gets `min` of width, and wrapping when not. */
export function Grid({
  min,
  gap = 16,
  children,
}: {
  min: number;
  gap?: number;
  children: ReactNode;
}): ReactNode {
  return (
    <Row wrap gap={gap} align="stretch">
      <InGrid value>
        {Children.map(
          children,
          (child) =>
            child && <View style={{ flexGrow: 1, flexShrink: 1, flexBasis: min, minWidth: 0 }}>{child}</View>,
        )}
      </InGrid>
    </Row>
  );
}

/** Cards in two columns where there is room, the first half on the left, and in one where not. */
export function TwoColumns({ children }: { children: ReactNode }): ReactNode {
  const cards = Children.toArray(children);
  const half = Math.floor(cards.length / 2);
  return (
    <Grid min={400}>
      {half > 0 && <Column gap={16}>{cards.slice(0, half)}</Column>}
      {cards.length > half && <Column gap={16}>{cards.slice(half)}</Column>}
    </Grid>
  );
}

/** A view's own width, which in a pane is not the window's. It is 0 until measured. */
export function useWidth(): [number, (event: LayoutChangeEvent) => void] {
  const [width, setWidth] = useState(0);
  return [width, (event) => setWidth(event.nativeEvent.layout.width)];
}
