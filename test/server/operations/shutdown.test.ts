import pg from 'pg';
import { expect, onTestFinished, test, vi } from 'vitest';

import { startTestServer } from '../../support/test-server';

test('a connection error that arrives after the server has stopped is handled', async () => {
  const endPool = vi.spyOn(pg.Pool.prototype, 'end');
  onTestFinished(() => endPool.mockRestore());
  const server = await startTestServer();

  await server.stop();

  expect(endPool).toHaveBeenCalled();
  for (const pool of endPool.mock.contexts) {
    expect(() => pool.emit('error', new Error('Connection terminated'))).not.toThrow();
  }
});
