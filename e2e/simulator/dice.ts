import { uniformFloat64 } from 'pure-rand/distribution/uniformFloat64';
import { xoroshiro128plus } from 'pure-rand/generator/xoroshiro128plus';
import { v5 } from 'uuid';

export function diceFor(seed: number) {
  const generator = xoroshiro128plus(seed);
  generator.jump();
  let ids = 0;
  const below = (limit: number) => Math.floor(uniformFloat64(generator) * limit);
  const chance = (percent: number) => below(100) < percent;
  return {
    below,
    chance,
    pick: <Item>(items: readonly Item[]): Item => items[below(items.length)],
    maybe: <Value>(percent: number, value: Value) => (chance(percent) ? value : undefined),
    id: () => v5(`${seed} ${++ids}`, v5.URL),
  };
}

export type Dice = ReturnType<typeof diceFor>;
