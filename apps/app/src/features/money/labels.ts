import type { CashKind, Method, PaymentKind } from '@trace/domain/money/records';
import { msg } from '~/i18n/t';

export const PAYMENT_KIND_LABELS: Record<PaymentKind, string> = {
  payment: msg('Payment'),
  advance: msg('Advance'),
  deduction: msg('Deduction'),
  premium: msg('Premium'),
};

export const METHOD_LABELS: Record<Method, string> = {
  cash: msg('Cash'),
  mobile_money: msg('Mobile money'),
  bank: msg('Bank'),
  in_kind: msg('In kind'),
};

export const CASH_KIND_LABELS: Record<CashKind, string> = {
  top_up: msg('Float or top-up'),
  hand_back: msg('Handed back'),
  count: msg('Count'),
};

/** For an amount whose direction is told in words. */
export const unsigned = (amount: string): string => amount.replace('-', '');
