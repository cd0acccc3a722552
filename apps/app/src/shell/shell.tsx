import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ExportDialog } from '~/ui/export-dialog';
import { Column, Row } from '~/ui/layout';
import { useColors, useLayout } from '~/ui/theme';
import { Sidebar } from './sidebar';
import { TabBar } from './tab-bar';

/** The page's ground, clear of the status bar, the notch and the home bar. */
export function Ground({ children }: { children: ReactNode }): ReactNode {
  const colors = useColors();
  const { top, bottom, left, right } = useSafeAreaInsets();
  return (
    <Column
      fill
      style={{ backgroundColor: colors.forest, paddingTop: top, paddingLeft: left, paddingRight: right }}
    >
      <Column fill style={{ backgroundColor: colors.ground }}>
        {children}
      </Column>
      <View style={{ height: bottom, backgroundColor: colors.surface }} />
    </Column>
  );
}

export function Shell({ children }: { children: ReactNode }): ReactNode {
  const { isWide } = useLayout();
  return (
    <Ground>
      <Row fill gap={0} align="stretch">
        {isWide && <Sidebar />}
        <Column fill role="main">
          {children}
        </Column>
      </Row>
      {!isWide && <TabBar />}
      <ExportDialog />
    </Ground>
  );
}
