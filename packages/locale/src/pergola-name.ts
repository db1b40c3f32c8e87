import { isolateText } from './bidi';
import type { Language } from './language';

const PERGOLA = { en: 'Pergola', he: 'פרגולה' };

/** The name that the user gave the design, or else "Pergola", numbered when the project has several. */
export function getPergolaName(
  designs: readonly { id: string; name: string }[],
  designId: string,
  language: Language,
): string {
  const index = designs.findIndex(({ id }) => id === designId);
  const name = designs[index]?.name.trim();
  if (name) return isolateText(name);
  return designs.length === 1 ? PERGOLA[language] : `${PERGOLA[language]} ${index + 1}`;
}
