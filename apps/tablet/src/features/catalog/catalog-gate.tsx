import type { Catalog } from '@pergola/engine';
import type { ReactNode } from 'react';

import { PendingScreen } from '../requests/pending-screen';
import { useCatalog } from './use-catalog';

interface CatalogGateProps {
  title: string;
  /** Renders the whole `Screen`. */
  children: (catalog: Catalog) => ReactNode;
}

/** Shows a loading or error screen until the device has the catalog. */
export function CatalogGate({ title, children }: CatalogGateProps): ReactNode {
  const query = useCatalog();
  return query.data === undefined ? <PendingScreen title={title} query={query} /> : children(query.data);
}
