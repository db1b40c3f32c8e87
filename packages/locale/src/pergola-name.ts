import { isolateText } from './bidi';
import type { Language } from './language';

const PERGOLA = { en: 'Pergola', he: 'פרגולה' };

/** The name that the user gave the design, or else its number in the project: "Pergola 2". */
export function getPergolaName(
  designs: readonly { id: string; name: string }[],
  designId: string,
  language: Language,
): string {
  const index = designs.findIndex(({ id }) => id === designId);
  const name = designs[index]?.name.trim();
  return name ? isolateText(name) : `${PERGOLA[language]} ${index + 1}`;
}
