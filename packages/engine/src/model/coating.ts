export const FINISHES = ['aluminum', 'woodgrain'] as const;
export type Finish = (typeof FINISHES)[number];

export interface Coating {
  finish: Finish;
  /** Such as "RAL 9016", or the code of a wood swatch. */
  colorCode: string;
}

export interface Swatch extends Coating {
  hex: string;
}

/** The hex values are screen approximations of the coatings. */
export const RAL_SWATCHES = [
  { finish: 'aluminum', colorCode: 'RAL 9016', hex: '#f1f0ea' },
  { finish: 'aluminum', colorCode: 'RAL 1013', hex: '#e3d9c6' },
  { finish: 'aluminum', colorCode: 'RAL 9006', hex: '#a1a1a0' },
  { finish: 'aluminum', colorCode: 'RAL 7016', hex: '#383e42' },
  { finish: 'aluminum', colorCode: 'RAL 9005', hex: '#0e0e10' },
  { finish: 'aluminum', colorCode: 'RAL 7035', hex: '#c5c7c4' },
  { finish: 'aluminum', colorCode: 'RAL 1019', hex: '#a48f7a' },
  { finish: 'aluminum', colorCode: 'RAL 7039', hex: '#6b665e' },
  { finish: 'aluminum', colorCode: 'RAL 8017', hex: '#442f29' },
  { finish: 'aluminum', colorCode: 'RAL 6005', hex: '#114232' },
  { finish: 'aluminum', colorCode: 'RAL 5011', hex: '#1a2b3c' },
  { finish: 'aluminum', colorCode: 'RAL 3009', hex: '#6d342d' },
] as const satisfies Swatch[];

export const WOOD_SWATCHES = [
  { finish: 'woodgrain', colorCode: 'oak', hex: '#b98a52' },
  { finish: 'woodgrain', colorCode: 'pine', hex: '#d6b581' },
  { finish: 'woodgrain', colorCode: 'teak', hex: '#96602f' },
  { finish: 'woodgrain', colorCode: 'walnut', hex: '#5f4029' },
] as const satisfies Swatch[];

/** The swatch colour of `coating`; for an unlisted `colorCode`, that of the finish's first swatch. */
export function getCoatingHex({ finish, colorCode }: Coating): string {
  const swatches = finish === 'woodgrain' ? WOOD_SWATCHES : RAL_SWATCHES;
  return (swatches.find((swatch) => swatch.colorCode === colorCode) ?? swatches[0]).hex;
}

export function isSameCoating(first: Coating | null, second: Coating | null): boolean {
  return first?.finish === second?.finish && first?.colorCode === second?.colorCode;
}
