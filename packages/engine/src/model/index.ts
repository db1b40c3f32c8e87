// The types, limits and schemas without the calculation, for code in the app's first script.
export * from '../design/limits';
export { sumDecimals } from '../pricing/money';
export * from '../schemas/adjustments-schema';
export * from '../schemas/catalog-limits';
export * from '../schemas/design-schema';
export * from './assembly';
export * from './calculation';
export * from './catalog';
export * from './coating';
export * from './cut-list';
export * from './cutting';
export * from './design';
export * from './geometry';
export * from './item';
export * from './pricing';
export * from './problems';
export * from './series';
