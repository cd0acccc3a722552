import { fitsType } from '@trace/domain/forms/answers';
import { REFERENCE, type Form } from '@trace/domain/forms/compile';
import { isSelect, wordsIn, type Item } from '@trace/domain/forms/definition';
import { chosenIn, isNumeral } from '@trace/domain/forms/xpath/values';
import { formatDay, formatNumber, formatNumberOrYear } from '~/i18n/format';
import { t } from '~/i18n/t';
import { describePlace } from './questions/place';

/** An answer as a person reads it. */
export function answerText({ lists }: Form, item: Item, value: string, language: string): string {
  if (!value || !fitsType(item.type, value)) return value;
  if (isSelect(item))
    return (item.type === 'select_one' ? [value] : chosenIn(value))
      .map((name) => wordsIn(lists.choiceNamed(item, name)?.label, language) || name)
      .join(', ');
  switch (item.type) {
    case 'integer':
    case 'decimal':
      // A year has no thousands.
      return formatNumberOrYear(Number(value));
    case 'calculate':
      return isNumeral(value) && value.includes('.') ? formatNumber(Number(value)) : value;
    case 'date':
    case 'today':
      return formatDay(value);
    case 'datetime':
    case 'start':
    case 'end':
      return `${formatDay(value.slice(0, 10))} ${value.slice(11, 16)}`;
    case 'time':
      return value.slice(0, 5);
    case 'geopoint':
    case 'geotrace':
    case 'geoshape':
      return describePlace(item, value);
    case 'acknowledge':
      return t('Confirmed');
    case 'image':
      return t('Photo');
    case 'signature':
      return t('Signature');
    default:
      return value;
  }
}

/** A question's wording away from any one filling, where the answers that it names are not known. */
export const plainLabel = ({ label, name }: Item): string => wordsIn(label).replace(REFERENCE, '…') || name;
