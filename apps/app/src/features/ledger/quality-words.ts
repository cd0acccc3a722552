import type { QualityResult } from '@trace/domain/ledger/shipping';
import { formatNumber } from '~/i18n/format';

export const answersOfResult = ({ answers }: QualityResult): [question: string, answer: string][] =>
  answers.map(({ question, answer }) => [
    question,
    typeof answer === 'number' ? formatNumber(answer, 6) : answer,
  ]);
