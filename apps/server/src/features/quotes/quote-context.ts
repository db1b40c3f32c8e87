import type { Services } from '../../services';
import type { ActorContext } from '../actor';

export interface QuoteContext extends ActorContext {
  services: Services;
}
