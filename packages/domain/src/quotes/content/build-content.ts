import {
  calculateProject,
  listDesignItemIds,
  listSeriesItemIds,
  quoteTotals,
  type Calculation,
  type PriceList,
  type ProjectInput,
} from '@pergola/engine';
import type { Language } from '@pergola/locale';

import type { Company } from '../../accounts';
import type { ProjectContent } from '../../projects';
import type { QuoteContent, QuoteCopy } from '../quote-copy';
import { getDefaultTerms, type QuoteDefaults, type QuoteSettings, type QuoteTerms } from '../quote-settings';
import { describeOrderChanges } from './describe-changes';

/** A project's accepted quote. */
export interface Order {
  id: string;
  copy: QuoteCopy;
}

export interface QuotePricing {
  calculation: Calculation;
  /** The part of the price list that the project can use. */
  priceList: PriceList;
}

interface ContentInput {
  project: ProjectContent;
  pricing: QuotePricing;
  company: Company;
  defaults: QuoteDefaults;
  settings: QuoteSettings;
  order: Order | null;
}

function mergeById<Entry extends { id: string }>(current: Entry[], agreed: Entry[]): Entry[] {
  return [...new Map([...current, ...agreed].map((entry) => [entry.id, entry])).values()];
}

function applyAgreedPrices(current: PriceList, agreed: PriceList): PriceList {
  return {
    items: mergeById(current.items, agreed.items),
    series: mergeById(current.series, agreed.series),
    settings: agreed.settings,
  };
}

function selectUsedEntries(priceList: PriceList, { designs, adjustments }: ProjectInput): PriceList {
  const series = priceList.series.filter(({ id }) => designs.some((design) => design.seriesId === id));
  const itemIds = new Set([
    ...series.flatMap((entry) => listSeriesItemIds(entry)),
    ...designs.flatMap((design) => listDesignItemIds(design)),
    ...adjustments.services.map((service) => service.itemId),
  ]);
  return { items: priceList.items.filter(({ id }) => itemIds.has(id)), series, settings: priceList.settings };
}

/** With an `order`, the agreed prices hold, and `currentPriceList` only prices what the order lacks. */
export function priceQuote(
  project: ProjectInput,
  currentPriceList: PriceList,
  order: Order | null,
): QuotePricing {
  const priceList =
    order === null ? currentPriceList : applyAgreedPrices(currentPriceList, order.copy.content.priceList);
  return {
    calculation: calculateProject(project, priceList),
    priceList: selectUsedEntries(priceList, project),
  };
}

/** The terms before a quote's overrides: those agreed in the order, if it is in `language`, or else the defaults. */
export function getBaseTerms(defaults: QuoteDefaults, language: Language, order: Order | null): QuoteTerms {
  return order?.copy.content.language === language
    ? order.copy.content.terms
    : getDefaultTerms(defaults, language);
}

export function buildQuoteContent(input: ContentInput): QuoteContent {
  const { project, pricing, defaults, order } = input;
  const { termOverrides, ...settings } = input.settings;
  const { name, logoUrl, dealerNumber, address, phone, currency, timeZone } = input.company;
  const { calcVersion, assemblies, lines } = pricing.calculation;
  const content: QuoteContent = {
    ...settings,
    calcVersion,
    company: { name, logoUrl, dealerNumber, address, phone, currency, timeZone },
    projectName: project.name,
    customer: { name: project.customerName, phone: project.customerPhone, siteAddress: project.siteAddress },
    designs: project.designs,
    adjustments: project.adjustments,
    assemblies,
    priceList: pricing.priceList,
    lines,
    totals: quoteTotals({
      lineTotals: lines.map((line) => line.lineTotal),
      discountPct: settings.discountPct,
      vatPct: settings.vatPct,
    }),
    terms: { ...getBaseTerms(defaults, settings.language, order), ...termOverrides },
    replacedOrder: null,
  };
  if (order === null) return content;

  const replacedOrder = {
    quoteId: order.id,
    number: order.copy.issue.number,
    total: order.copy.content.totals.total,
    changes: describeOrderChanges(order.copy.content, content, settings.language),
  };
  return { ...content, replacedOrder };
}
