/** Keeps a size, phone number, code or amount in left-to-right order inside Hebrew text. */
export function isolateLtr(text: string): string {
  return `\u2066${text}\u2069`;
}

/** Keeps user text, which may be in either language, from reordering the text around it. */
export function isolateText(text: string): string {
  return `\u2068${text}\u2069`;
}

/** Removes the invisible direction marks that pasted text often carries. */
export function stripBidiMarks(text: string): string {
  return text.replace(/[\u200e\u200f\u202a-\u202e\u2066-\u2069]/g, '');
}
