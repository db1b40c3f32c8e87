import { File } from 'expo-file-system';
import Share from 'react-native-share';

import { sharing } from './sharing';

const pdf = {
  name: 'הצעת מחיר 41.pdf',
  contentType: 'application/pdf',
  bytes: new Uint8Array([37, 80, 68, 70]),
};

function getSharedFileName() {
  return decodeURIComponent(Share.open.mock.lastCall[0].url.split('/shared/')[1]);
}

beforeEach(() => Share.open.mockReset().mockResolvedValue({ success: true, message: '' }));

test('the share sheet opens with the PDF attached', async () => {
  expect(await sharing.shareFile(pdf)).toBe('shared');
  const [{ url, type }] = Share.open.mock.lastCall;
  expect(type).toBe('application/pdf');
  expect(await new File(url).bytes()).toEqual(pdf.bytes);
});

test('the attachment has the given name', async () => {
  await sharing.shareFile(pdf);
  expect(getSharedFileName()).toBe('הצעת מחיר 41.pdf');
});

test('characters that a file system refuses are replaced in the name', async () => {
  await sharing.shareFile({ ...pdf, name: 'Herzl 12/4 בע"מ.pdf' });
  expect(getSharedFileName()).toBe('Herzl 12-4 בע-מ.pdf');
});

test("brackets, which Android's file URIs refuse, are replaced in the name", async () => {
  await sharing.shareFile({ ...pdf, name: 'Cohen [north].pdf' });
  expect(getSharedFileName()).toBe('Cohen -north-.pdf');
});

test('a long name is shortened and keeps its extension', async () => {
  await sharing.shareFile({ ...pdf, name: `${'א'.repeat(200)}.pdf` });
  expect(getSharedFileName()).toBe(`${'א'.repeat(80)}.pdf`);
});

test('sharing again under the same name sends the new bytes', async () => {
  await sharing.shareFile(pdf);
  await sharing.shareFile({ ...pdf, bytes: new Uint8Array([1]) });
  expect(await new File(Share.open.mock.lastCall[0].url).bytes()).toEqual(new Uint8Array([1]));
});

test('a dismissed share sheet is reported as cancelled', async () => {
  Share.open.mockImplementation(async ({ failOnCancel = true }) => {
    if (failOnCancel) throw new Error('User did not share');
    return { success: false, dismissedAction: true, message: '' };
  });
  expect(await sharing.shareFile(pdf)).toBe('cancelled');
});

test('text is shared as a message', async () => {
  await sharing.shareText('https://example.test/q/abc');
  expect(Share.open.mock.lastCall[0].message).toBe('https://example.test/q/abc');
});
