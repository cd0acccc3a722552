// What an audit's screens and its printed report both say.
import type { Finding } from '@trace/domain/audits/records';
import type { AuditDashboard, Reconciliation } from '@trace/domain/audits/reports';
import { toGrams } from '@trace/domain/values/quantity';
import { formatDay, formatQuantity, formatShare } from '~/i18n/format';
import { msg, t } from '~/i18n/t';

export const LINES: readonly { name: keyof Reconciliation; sign: string; label: string; detail?: string }[] =
  [
    { name: 'opening', sign: '', label: msg('Opening stock') },
    { name: 'in', sign: '+ ', label: msg('In'), detail: msg('Bought, or received from suppliers') },
    { name: 'out', sign: '− ', label: msg('Out'), detail: msg('Dispatched') },
    { name: 'lost', sign: '− ', label: msg('Lost'), detail: msg('In processing, or written off') },
    {
      name: 'closing',
      sign: '= ',
      label: msg('Closing stock'),
      detail: msg('From the stock that the lots hold'),
    },
  ];

/** A reconciliation has five figures, each rounded to a gram, so its sum may be off by this much. */
const ROUNDING_G = 3;

export function verdictOn(volume: Reconciliation): { agrees: boolean; text: string } {
  const gap_g = Math.abs(toGrams(volume.opening + volume.in - volume.out - volume.lost - volume.closing));
  const agrees = gap_g <= ROUNDING_G;
  const text = agrees
    ? t('The movements and the stock agree.')
    : t('The movements and the stock differ by {{quantity}}.', { quantity: formatQuantity(gap_g) });
  return { agrees, text };
}

export function sayDraw({
  date,
  population,
  seed,
  rule,
  percent,
  minimum,
}: NonNullable<AuditDashboard['sample']>): string {
  const drawn = t('Drawn on {{day}} from {{population}} producers, with the draw code {{seed}}.', {
    day: formatDay(date),
    population,
    seed,
  });
  const size =
    rule === 'percent'
      ? t('Its size is {{share}} of the group, and at least {{minimum}}.', {
          share: formatShare((percent ?? 0) / 100),
          minimum,
        })
      : t('Its size is the square root of the group’s.');
  return `${drawn} ${size}`;
}

/** `major` and `minor` count the open ones. */
export function tallyFindings(findings: readonly Finding[]): Record<'major' | 'minor' | 'closed', number> {
  const open = findings.filter(({ state }) => state === 'open');
  const major = open.filter(({ severity }) => severity === 'major').length;
  return { major, minor: open.length - major, closed: findings.length - open.length };
}

export const findingsOn = (producerId: string, findings: readonly Finding[]): number =>
  findings.filter(({ producer_id }) => producer_id === producerId).length;
