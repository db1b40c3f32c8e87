import type { Catalog, PricedSeries, PriceList, Series } from '@pergola/engine';

export function removeRates({ rates, ...series }: PricedSeries): Series {
  return series;
}

export function removePrices({ items, series, settings }: PriceList): Catalog {
  return { items: items.map(({ unitPrice, ...item }) => item), series: series.map(removeRates), settings };
}
