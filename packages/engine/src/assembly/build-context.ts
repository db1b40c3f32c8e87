import type { Frame } from '../frame/lay-out-frame';
import type { Roof } from '../frame/lay-out-roof';
import type { PlacedPost } from '../frame/place-posts';
import type { PartScope } from '../model/assembly';
import type { DecimalString } from '../model/item';
import type { HardwareBasis } from '../model/series';
import type { PartCollector } from './part-collector';
import type { DesignContext } from './profiles';

/** How many there are of something that hardware rules count. */
export interface BasisCount {
  scope: PartScope;
  basis: HardwareBasis;
  count: number | DecimalString;
}

/** A laid-out design, and the two lists to which each step of its assembly adds. */
export interface BuildContext extends DesignContext {
  frame: Frame;
  roof: Roof;
  posts: PlacedPost[];
  collector: PartCollector;
  basisCounts: BasisCount[];
}
