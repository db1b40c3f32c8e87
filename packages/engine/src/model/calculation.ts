import type { Assembly } from './assembly';
import type { CutGroup } from './cut-list';
import type { Design } from './design';
import type { DecimalString } from './item';
import type { BoqLine, BoqQuantity, PricingAdjustments } from './pricing';
import type { Advice, DesignProblem } from './problems';

export interface ProjectInput {
  designs: Design[];
  adjustments: PricingAdjustments;
}

/** All that follows from the designs without prices. */
export interface AssembledProject {
  calcVersion: string;
  /** One for each design, in order. */
  assemblies: Assembly[];
  cutList: CutGroup[];
  /** Profiles, hardware and finishes; `explanation.kind` tells them apart. */
  quantities: BoqQuantity[];
  weightKg: DecimalString;
  problems: DesignProblem[];
  advice: Advice[];
}

export interface Calculation extends AssembledProject {
  lines: BoqLine[];
  subtotal: DecimalString;
}
