import type { Catalog } from '@pergola/engine';
import type { ReactNode } from 'react';

import { Screen } from '../../navigation';
import { ErrorState, LoadingState } from '../../ui';
import { useCatalog } from '../catalog/use-catalog';

interface CatalogGateProps {
  title: string;
  /** Renders the whole `Screen`. */
  children: (catalog: Catalog) => ReactNode;
}

/** Shows a loading or error screen until the device has the catalog. */
export function CatalogGate({ title, children }: CatalogGateProps): ReactNode {
  const { data: catalog, error, refetch } = useCatalog();
  if (catalog !== undefined) return children(catalog);
  return (
    <Screen title={title}>{error ? <ErrorState error={error} onRetry={refetch} /> : <LoadingState />}</Screen>
  );
}
