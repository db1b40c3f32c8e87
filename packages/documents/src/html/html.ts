import escapeHtml from 'escape-html';

/** Markup that `html` inserts without escaping. `String(markup)` gives its text. */
export class Markup {
  constructor(private readonly source: string) {}

  toString(): string {
    return this.source;
  }
}

export type HtmlValue = Markup | string | number | false | null | undefined | readonly HtmlValue[];

function renderValue(value: HtmlValue): string {
  if (value === false || value === null || value === undefined) return '';
  if (value instanceof Markup) return value.toString();
  return typeof value === 'object' ? value.map(renderValue).join('') : escapeHtml(String(value));
}

/**
 * A template tag that escapes every value for element content or a quoted attribute. Nested templates and
 * arrays are inserted as they are; `false`, `null` and `undefined` insert nothing.
 */
export function html(strings: TemplateStringsArray, ...values: HtmlValue[]): Markup {
  return new Markup(strings.reduce((source, text, index) => source + renderValue(values[index - 1]) + text));
}

/** Marks source code, such as a style sheet, as markup. `source` must hold no user input. */
export function trustMarkup(source: string): Markup {
  return new Markup(source);
}
