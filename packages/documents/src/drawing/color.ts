import type { HexColor } from './drawing';

function getChannels(color: HexColor): number[] {
  return [1, 3, 5].map((index) => parseInt(color.slice(index, index + 2), 16));
}

/** Mixes a #rrggbb colour with white for a positive `amount` and with black for a negative one, up to ±1. */
export function shadeColor(color: HexColor, amount: number): HexColor {
  const channels = getChannels(color).map((value) => value + (amount > 0 ? 255 - value : value) * amount);
  return `#${channels.map((value) => Math.round(value).toString(16).padStart(2, '0')).join('')}`;
}

/** An outline that shows against `fill`, and so keeps a white part visible on paper and a black one at night. */
export function getOutlineColor(fill: HexColor): HexColor {
  const isDark = Math.max(...getChannels(fill)) < 100;
  return shadeColor(fill, isDark ? 0.45 : -0.55);
}
