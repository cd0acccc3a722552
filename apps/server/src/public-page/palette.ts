import { getContrast, mix, toHex } from 'color2k';

const [FOREST, GOLD] = ['#10362a', '#f0c566'];
/** The darkest of the light grounds that text stands on, and the lightest of the dark ones. */
const [LIGHT_GROUND, DARK_GROUND] = ['#f6f3ec', '#1c201b'];
/** WCAG's least contrast for text, and for what is drawn. */
const [FOR_TEXT, FOR_SHAPES] = [4.5, 3];

/** The nearest to a colour, on the way to black or white, that can be read on a ground. */
function readableOn(ground: string, colour: string, end: 'black' | 'white'): string {
  const shades = Array.from({ length: 21 }, (_, step) => toHex(mix(colour, end, step / 20)));
  return shades.find((shade) => getContrast(shade, ground) >= FOR_TEXT) as string;
}

/** A brand may choose any colour, so each colour that is read beside it is worked out from it. */
export function paletteOf(
  chosen: string | null | undefined,
): Record<'brand' | 'on-brand' | 'route' | 'on-light' | 'on-dark', string> {
  const brand = toHex(chosen ?? FOREST);
  const onBrand = getContrast(brand, 'white') >= getContrast(brand, 'black') ? '#ffffff' : '#000000';
  return {
    brand,
    'on-brand': onBrand,
    route: getContrast(brand, GOLD) >= FOR_SHAPES ? GOLD : onBrand,
    'on-light': chosen ? readableOn(LIGHT_GROUND, brand, 'black') : '#14533c',
    'on-dark': chosen ? readableOn(DARK_GROUND, brand, 'white') : '#7fcba4',
  };
}
