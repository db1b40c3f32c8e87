import {
  calculateProject,
  completeDesign,
  EMPTY_ADJUSTMENTS,
  type Calculation,
  type PricedSeries,
  type PriceList,
  type RoofType,
} from '@pergola/engine';
import { useMemo } from 'react';

/** A size is null while its field holds no length. */
export interface SampleChoices {
  widthMm: number | null;
  depthMm: number | null;
  roofType: RoofType;
}

export const DEFAULT_SAMPLE_CHOICES: SampleChoices = { widthMm: 4000, depthMm: 3000, roofType: 'slats' };

/** A pergola built by `series`; null when the series or a size is missing. */
export function useSample(
  priceList: PriceList,
  series: PricedSeries | null,
  choices: SampleChoices,
): Calculation | null {
  return useMemo(() => {
    const { widthMm, depthMm, roofType } = choices;
    if (series === null || widthMm === null || depthMm === null) return null;
    const samplePriceList = { ...priceList, series: [series] };
    const design = completeDesign({ widthMm, depthMm, roofType }, samplePriceList);
    return calculateProject({ designs: [design], adjustments: EMPTY_ADJUSTMENTS }, samplePriceList);
  }, [priceList, series, choices]);
}
