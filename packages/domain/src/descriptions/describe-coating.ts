import { RAL_SWATCHES, WOOD_SWATCHES, type Coating } from '@pergola/engine';
import { colorTerms, finishTerms, isolateText, type Language } from '@pergola/locale';

/** Such as "White RAL 9016" or "Wood grain, Oak". A colour without a swatch is shown by its code. */
export function describeCoating({ finish, colorCode }: Coating, language: Language): string {
  const swatch = [...RAL_SWATCHES, ...WOOD_SWATCHES].find((candidate) => candidate.colorCode === colorCode);
  const name = swatch && colorTerms[language](swatch.colorCode);
  if (finish === 'woodgrain') return `${finishTerms[language](finish)}, ${name ?? isolateText(colorCode)}`;
  return name === undefined ? isolateText(colorCode) : `${name} ${isolateText(colorCode)}`;
}
