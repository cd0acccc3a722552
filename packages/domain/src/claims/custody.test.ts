import { expect, test } from 'vitest';
import { claimsLostInBlend, judgeClaims } from './custody.ts';

const standards = [
  { family_id: 'balance', name: 'Balance', custody: 'mass_balance' },
  { family_id: 'pure', name: 'Pure', custody: 'segregated' },
] as const;

test('a mixed lot may claim its share under mass balance, and nothing when segregated', () => {
  const claimable = (share: number) =>
    judgeClaims({ balance: share, pure: share }, standards).map((claim) => claim.claimable);
  expect([claimable(1), claimable(0.999), claimable(0)]).toEqual([[1, 1], [0.999, 0], []]);
});

test('a blend loses only a segregated claim that some part still had', () => {
  const lost = (...shares: number[]) =>
    claimsLostInBlend(
      shares.map((share) => ({ claims: { balance: share, pure: share } })),
      standards,
    ).map(({ name }) => name);
  expect([lost(1, 0), lost(1, 1), lost(0.5, 0)]).toEqual([['Pure'], [], []]);
});
