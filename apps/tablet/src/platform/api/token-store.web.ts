import { createMemoryTokenStore } from '@pergola/api';

export const tokenStore = createMemoryTokenStore({ usesCookie: true });
