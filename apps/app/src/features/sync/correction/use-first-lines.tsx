import { useState, type ReactNode } from 'react';
import { t } from '~/i18n/t';
import { Button } from '~/ui/button';

const AT_ONCE = 10;

/** How many lines of a list to show, and the button for more. A blend can have thousands of inputs. */
export function useFirstLines(total: number): [count: number, more: ReactNode] {
  const [count, setCount] = useState(AT_ONCE);
  return [
    count,
    total > count && (
      <Button key="more" kind="quiet" label={t('Show more')} onPress={() => setCount(count * 2)} />
    ),
  ];
}
