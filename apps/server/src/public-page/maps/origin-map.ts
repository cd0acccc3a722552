import { geoBounds, geoEquirectangular } from 'd3-geo';
import { html } from 'htm/preact';
import type { VNode } from 'preact';
import { partWorld, ringsOf, withMargin, type Point } from './outlines.ts';

const [WIDTH, HEIGHT] = [560, 300];
const MARGIN_DEGREES = 1.5;
const MOST_PATH_BYTES = 4000;

/** Corners closer together than `least` are left out. Each is written as the step from the one before, which is shorter. */
function pathOf(rings: readonly Point[][], least: number): string {
  return rings
    .map((ring) => {
      const [start = [0, 0], ...corners] = ring.map(([x, y]): Point => [Math.round(x), Math.round(y)]);
      let [lastX, lastY] = start;
      const steps = corners.flatMap(([x, y]) => {
        const step = [x - lastX, y - lastY];
        if (Math.hypot(...step) < least) return [];
        [lastX, lastY] = [x, y];
        return step.join(' ');
      });
      return steps.length > 1 ? `M${start.join(' ')}l${steps.join(' ').replaceAll(' -', '-')}z` : '';
    })
    .join('');
}

/** A small drawing of the countries of origin, with a dot for each region. It needs no tiles and no script. */
export function originMap(codes: readonly string[], marks: readonly Point[], label: string): VNode | false {
  const { named, others } = partWorld(codes);
  const corners = [...named.flatMap((country) => geoBounds(country)), ...marks];
  if (corners.length === 0) return false;
  const projection = geoEquirectangular()
    .fitSize([WIDTH, HEIGHT], withMargin(corners, MARGIN_DEGREES))
    .clipExtent([
      [-9, -9],
      [WIDTH + 9, HEIGHT + 9],
    ]);
  const layers = [others, named].map((countries) => ringsOf(projection, countries));
  // The more of the world it shows, the coarser it is drawn.
  let paths = layers.map((rings) => pathOf(rings, 2));
  for (let least = 4; paths.join('').length > MOST_PATH_BYTES; least += 2)
    paths = layers.map((rings) => pathOf(rings, least));

  return html`<svg class="origins" viewBox="0 0 ${WIDTH} ${HEIGHT}" role="img" aria-label=${label}>
    <path d=${paths[0]} />
    <path class="named" d=${paths[1]} />
    ${marks.map((mark) => {
      const [x, y] = projection(mark) ?? [0, 0];
      return html`<circle cx=${Math.round(x)} cy=${Math.round(y)} r="7" />`;
    })}
  </svg>`;
}
