import { html } from '@pergola/documents/html';
import { getErrorMessage } from '@pergola/domain/problems';
import { defineTexts, LANGUAGES, type Language } from '@pergola/locale';
import type { FastifyReply, FastifyRequest } from 'fastify';

import { prepareProblem, sendProblem } from '../http/send-problem';
import { renderPage } from './render-page';

const texts = defineTexts({
  title: { en: 'This page cannot be shown', he: 'אי אפשר להציג את הדף' },
});

function getPreferredLanguage({ query, headers }: FastifyRequest): Language {
  const chosenLanguage = LANGUAGES.find(
    (language) => language === (query as { language?: unknown }).language,
  );
  return chosenLanguage ?? (/\bhe\b/.test(headers['accept-language'] ?? 'he') ? 'he' : 'en');
}

/** Answers an error with a page when a browser has navigated to the address, and otherwise with a problem. */
export function sendErrorPageOrProblem(
  error: unknown,
  request: FastifyRequest,
  reply: FastifyReply,
): FastifyReply {
  if (!request.headers.accept?.startsWith('text/html')) return sendProblem(error, request, reply);

  const language = getPreferredLanguage(request);
  const message = getErrorMessage(prepareProblem(error, request, reply), language);
  const { bytes, contentType } = renderPage(language, texts[language]('title'), html`<p>${message}</p>`);
  return reply.type(contentType).send(bytes);
}
