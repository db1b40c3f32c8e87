import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

import { html, trustMarkup, type Markup } from '@pergola/documents/html';

import type { Mailbox, ReceivedMail } from './mailbox';

const STYLES = trustMarkup(`
body { max-width: 720px; margin: 24px auto; padding: 0 12px; font: 16px/1.5 system-ui, sans-serif; color: #22282D }
details { border-top: 1px solid #D9D3C5 }
summary { padding: 12px 0; cursor: pointer }
small { display: block; color: #565E65 }
iframe { width: 100%; height: 520px; border: 0 }
`);

function renderMessage(mail: ReceivedMail, index: number): Markup {
  return html`<details ${index === 0 && 'open'}>
    <summary>
      <strong><bdi>${mail.subject}</bdi></strong>
      <small>To ${mail.recipients.join(', ')}, ${mail.date?.toLocaleString()}</small>
    </summary>
    <iframe
      title="${mail.subject}"
      sandbox="allow-popups allow-popups-to-escape-sandbox"
      srcdoc="${`${mail.html || mail.textAsHtml}<base target="_blank">`}"
    ></iframe>
  </details>`;
}

function renderMailbox({ messages }: Mailbox): string {
  return String(
    html`<!doctype html>
      <html lang="en">
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>Development mailbox</title>
        <style>
          ${STYLES}
        </style>
        <h1>Development mailbox</h1>
        <p>
          ${messages.length === 0 ? 'No mail yet.' : 'The newest mail is first.'} <a href="/">Check again</a>
        </p>
        ${[...messages].reverse().map(renderMessage)}
      </html>`,
  );
}

/** Serves a page that shows the mail in `mailbox`. It holds reset links, so it listens on loopback only. */
export async function startMailboxPage(mailbox: Mailbox, port = 0): Promise<{ url: string; close(): void }> {
  const server = createServer((_request, response) => {
    response.writeHead(200, { 'content-type': 'text/html; charset=utf-8' }).end(renderMailbox(mailbox));
  });
  await once(server.listen(port, '127.0.0.1'), 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    close: () => server.close().closeAllConnections(),
  };
}
