import type { Item } from '@trace/domain/forms/definition';
import type { Option } from '~/ui/choice';

/** What every control gets. Answers are text, as the form stores them. */
export interface ControlProps {
  item: Item;
  /** For screen readers. The question above shows it. */
  label: string;
  value: string;
  options: readonly Option[];
  isRequired: boolean;
  error: string | undefined;
  onChange: (text: string) => void;
}
