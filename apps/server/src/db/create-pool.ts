import pg from 'pg';

function ignoreConnectionError(): void {
  // A lost connection also rejects its query, and the pool replaces it. Unhandled, it would end the process.
}

export function createPool(config: pg.PoolConfig): pg.Pool {
  const pool = new pg.Pool(config);
  pool.on('error', ignoreConnectionError);
  pool.on('connect', (client) => client.on('error', ignoreConnectionError));
  return pool;
}
