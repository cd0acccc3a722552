import type { ReactNode } from 'react';
import { Column } from '~/ui/layout';

/** A row of a card's list that holds sentences, where an `Item` holds a line. */
export function Entry({ children }: { children: ReactNode }): ReactNode {
  return (
    <Column gap={6} style={{ paddingHorizontal: 16, paddingVertical: 12 }}>
      {children}
    </Column>
  );
}
