import type { ModelLinks } from '@pergola/scene/system-viewer';

/** The addresses of one pergola's views, which the server hands to the page's script. */
export interface DesignSources extends ModelLinks {
  posterPath: string;
  scenePath: string;
}
