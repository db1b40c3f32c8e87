import type { Design, PricingAdjustments } from '@pergola/engine';

export const PROJECT_STATUSES = ['draft', 'quoted', 'approved', 'in_production', 'done'] as const;
export type ProjectStatus = (typeof PROJECT_STATUSES)[number];

export const MAX_DESIGN_COUNT = 20;
export const PROJECT_TEXT_LIMITS = { name: 120, customerName: 120, customerPhone: 40, siteAddress: 300 };

export const DETAIL_KEYS = ['name', 'customerName', 'customerPhone', 'siteAddress'] as const;
export type DetailKey = (typeof DETAIL_KEYS)[number];

/** The part of a project that a user edits. */
export interface ProjectContent {
  name: string;
  customerName: string;
  customerPhone: string | null;
  siteAddress: string | null;
  designs: Design[];
  adjustments: PricingAdjustments;
}

export type ProjectChanges = Partial<ProjectContent>;

export interface Project extends ProjectContent {
  id: string;
  companyId: string;
  /** Only the server changes it. */
  status: ProjectStatus;
  /** A user id; null after that account is deleted. */
  createdBy: string | null;
  createdAt: string;
  updatedAt: string;
  /** Incremented by every write. It is 0 on a device until the server has the project. */
  version: number;
  archivedAt: string | null;
}

/** The state of a project at `version`. `project` is null when it is deleted or hidden from the member. */
export interface ProjectRevision {
  id: string;
  version: number;
  project: Project | null;
}

/** The details of the `project-conflict` problem. */
export interface ProjectConflict {
  project: Project;
  /** Who last changed each field, by `getFieldKey`. A field that the server changed has no entry. */
  editorNames: Record<string, string>;
}
