import { isolateText } from '@pergola/locale';

/** Joins the parts that are present into one line. Each keeps its own direction. */
export function joinDetails(parts: (string | null | undefined | false)[]): string {
  return parts.flatMap((part) => (part ? isolateText(part) : [])).join(' · ');
}
