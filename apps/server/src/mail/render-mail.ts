import { html } from '@pergola/documents/html';
import { commonTexts, getDirection, type Language } from '@pergola/locale';

/** Every field is plain text, already translated into `language`. */
export interface MailContent {
  language: Language;
  subject: string;
  paragraphs: string[];
  action?: { label: string; url: string };
  footnote?: string;
}

export function renderMailText({ paragraphs, action, footnote }: MailContent): string {
  return [...paragraphs, action && `${action.label}:\n${action.url}`, footnote].filter(Boolean).join('\n\n');
}

/** Mail clients drop style sheets and the root's attributes, so styles and the direction are inline. */
export function renderMailHtml({ language, subject, paragraphs, action, footnote }: MailContent): string {
  const direction = getDirection(language);
  const actionMarkup =
    action &&
    html`<p style="margin:24px 0">
        <a
          href="${action.url}"
          style="display:inline-block;padding:12px 24px;border-radius:6px;background:#AE4017;color:#FFFFFF;font-weight:bold;text-decoration:none"
          >${action.label}</a
        >
      </p>
      <p dir="ltr" style="font-size:13px;color:#565E65;word-break:break-all">${action.url}</p>`;

  return String(
    html`<!doctype html>
      <html lang="${language}" dir="${direction}">
        <head>
          <meta charset="utf-8" />
          <meta name="viewport" content="width=device-width, initial-scale=1" />
          <title>${subject}</title>
        </head>
        <body style="margin:0;padding:24px 12px;background:#F6F3EC">
          <div
            dir="${direction}"
            style="max-width:520px;margin:0 auto;font:16px/1.5 Heebo,Arial,sans-serif;color:#22282D"
          >
            <div
              style="padding:14px 24px;border-radius:10px 10px 0 0;background:#22282D;color:#F6F3EC;font-weight:bold"
            >
              ${commonTexts[language]('appName')}
            </div>
            <div
              style="padding:24px;border:1px solid #D9D3C5;border-top:0;border-radius:0 0 10px 10px;background:#FFFDF9"
            >
              <h1 style="margin:0;font-size:22px;line-height:1.35">${subject}</h1>
              ${paragraphs.map((paragraph) => html`<p>${paragraph}</p>`)} ${actionMarkup}
              ${footnote && html`<p style="margin:0;font-size:13px;color:#565E65">${footnote}</p>`}
            </div>
          </div>
        </body>
      </html>`,
  );
}
