import { beforeEach, expect, jest, test } from '@jest/globals';
import AsyncStorage from '@react-native-async-storage/async-storage';

import { openFileStore } from './file-store';
import { keyValueStorage } from './key-value-storage';

beforeEach(() => AsyncStorage.clear());

test('concurrent updates of one key do not overwrite each other', async () => {
  const incrementCount = () =>
    keyValueStorage.updateItems(['count'], ([count]) => [String(Number(count) + 1)]);
  await Promise.all([incrementCount(), incrementCount(), incrementCount()]);
  expect(await keyValueStorage.getItem('count')).toBe('3');
});

test('an update whose write fails removes nothing', async () => {
  await keyValueStorage.setItem('outbox/a', 'edit');
  jest.mocked(AsyncStorage.multiSet).mockRejectedValueOnce(new Error('database or disk is full'));
  await expect(
    keyValueStorage.updateItems(['outbox/a', 'cache/a'], () => [null, 'project']),
  ).rejects.toThrow();
  expect(await keyValueStorage.listKeys('outbox/')).toEqual(['outbox/a']);
});

test('a file that is written twice holds the second content', async () => {
  const files = openFileStore('dana/company');
  await files.write('quote.pdf', Uint8Array.of(1));
  await files.write('quote.pdf', Uint8Array.of(2, 3));
  expect([...(await files.read('quote.pdf'))!]).toEqual([2, 3]);
});

test('another user’s directory does not hold the file', async () => {
  await openFileStore('dana/company').write('quote.pdf', Uint8Array.of(1));
  expect(await openFileStore('yoav/company').read('quote.pdf')).toBeNull();
});
