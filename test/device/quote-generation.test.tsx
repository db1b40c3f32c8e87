import { expect, jest, test } from '@jest/globals';
import { quoteRoutes } from '@pergola/api/routes/quotes';
import { ProblemError } from '@pergola/domain/problems';
import { EditorFooter } from '@pergola/tablet/src/features/quotes/editor/editor-footer';
import { SessionContext } from '@pergola/tablet/src/features/session';
import { SyncContext } from '@pergola/tablet/src/features/sync';
import { ServicesContext } from '@pergola/tablet/src/services';
import { languageAtom } from '@pergola/tablet/src/ui';
import { NavigationContainer } from '@react-navigation/native';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { atom, getDefaultStore } from 'jotai';

import { createMemoryDisk } from '../support/memory-storage';
import { createQuoteDocument } from '../support/quote-documents';

const { content, issue, linkUrl } = createQuoteDocument();
const QUOTE = {
  id: 'q1',
  projectId: 'p1',
  number: 41,
  replacesQuoteId: null,
  linkUrl,
  copy: { content, issue },
};
const PRINTED_PDF = new Uint8Array([1]);
const SERVER_PDF = new Uint8Array([2]);

function renderFooter({ isOnline = true, answerUpload = async () => ({ isStored: true }) } = {}) {
  const printToPdf = jest.fn(async (_html: string) => PRINTED_PDF);
  const shareFile = jest.fn(async (_file: object) => 'shared');
  const responses = new Map<object, () => Promise<unknown>>([
    [quoteRoutes.numberQuote, async () => ({ quote: QUOTE })],
    [quoteRoutes.uploadQuotePdf, answerUpload],
    [quoteRoutes.getQuotePdf, async () => ({ bytes: SERVER_PDF })],
  ]);
  const call = jest.fn((route: object, _input: object) => responses.get(route)!());
  const sync = {
    statusAtom: atom({ isOnline }),
    callQueuesAtom: atom([]),
    files: createMemoryDisk().openFileStore('user'),
    queueCall: jest.fn(),
    waitForProject: jest.fn(),
    waitForChange: jest.fn(),
  };
  const cacheOptions = { gcTime: Infinity };
  getDefaultStore().set(languageAtom, 'en');
  render(
    <ServicesContext value={{ printer: { printToPdf }, sharing: { shareFile } } as never}>
      <SessionContext value={{ api: { call }, company: content.company, role: { permissions: [] } } as never}>
        <SyncContext value={sync as never}>
          <QueryClientProvider
            client={new QueryClient({ defaultOptions: { queries: cacheOptions, mutations: cacheOptions } })}
          >
            <NavigationContainer>
              <EditorFooter
                projectId={QUOTE.projectId}
                draft={{ id: QUOTE.id, isValid: true, save: jest.fn() } as never}
                content={content}
                quotes={[]}
                numberedQuote={undefined}
                blockingReason={null}
              />
            </NavigationContainer>
          </QueryClientProvider>
        </SyncContext>
      </SessionContext>
    </ServicesContext>,
  );
  return { printToPdf, shareFile, call, sync };
}

async function generateQuote({ printToPdf, sync }: ReturnType<typeof renderFooter>) {
  fireEvent.press(screen.getByLabelText('Generate'));
  await waitFor(async () => expect(await sync.files.read('quote-q1.pdf')).not.toBeNull(), {
    timeout: 15_000,
  });
  return { printedHtml: printToPdf.mock.calls[0]![0], localPdf: await sync.files.read('quote-q1.pdf') };
}

test('a device prints the numbered quote, uploads it and keeps it', async () => {
  const device = renderFooter();

  expect(await generateQuote(device)).toEqual({
    printedHtml: expect.stringContaining('Quote 41'),
    localPdf: PRINTED_PDF,
  });
  expect(device.call).toHaveBeenCalledWith(quoteRoutes.uploadQuotePdf, {
    params: { id: 'q1' },
    file: PRINTED_PDF,
  });
});

test("a device keeps the server's PDF when the server already has one", async () => {
  const device = renderFooter({ answerUpload: async () => ({ isStored: false }) });
  expect((await generateQuote(device)).localPdf).toEqual(SERVER_PDF);
});

test('a device queues the upload when the connection drops after numbering', async () => {
  const device = renderFooter({ answerUpload: () => Promise.reject(new ProblemError('offline')) });

  expect((await generateQuote(device)).localPdf).toEqual(PRINTED_PDF);
  expect(device.sync.queueCall.mock.calls).toMatchObject([
    [quoteRoutes.uploadQuotePdf, { file: PRINTED_PDF }, {}],
  ]);
});

test('offline, a device shares an unnumbered draft', async () => {
  const { shareFile, call } = renderFooter({ isOnline: false });

  fireEvent.press(screen.getByLabelText('Share a draft'));

  await waitFor(() => expect(shareFile).toHaveBeenCalled(), { timeout: 15_000 });
  expect(shareFile.mock.calls).toMatchObject([[{ name: 'Draft quote - דנה לוי.pdf', bytes: PRINTED_PDF }]]);
  expect(call).not.toHaveBeenCalled();
});
