import type { Assembly, Design } from '@pergola/engine';
import { useState } from 'react';

/** Designs with the same key number their edges alike. */
function getShapeKey({ id, outline }: Design): string {
  return [id, ...Object.values(outline).filter((value) => typeof value === 'string')].join();
}

/** Returns `assembly`, or, while a half-typed length leaves it empty, the last one of that shape that was built. */
export function useBuiltAssembly(design: Design, assembly: Assembly): Assembly {
  const shapeKey = getShapeKey(design);
  const [retained, setRetained] = useState({ shapeKey, assembly });
  if (assembly.edges.length === 0 && retained.shapeKey === shapeKey) return retained.assembly;
  if (retained.assembly !== assembly) setRetained({ shapeKey, assembly });
  return assembly;
}
