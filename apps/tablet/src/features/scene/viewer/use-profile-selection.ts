import type { Assembly, Part } from '@pergola/engine';
import { buildHighlight, findHitRow } from '@pergola/scene/build';
import type { ProfileHit, Scene, SceneMesh } from '@pergola/scene/format';
import { useMemo, useState } from 'react';

interface ProfileSelection {
  part: Part | undefined;
  highlight: SceneMesh | null;
  selectProfile(hit: ProfileHit | null): void;
}

/** The selection follows a louver as it opens, and ends when the design changes. */
export function useProfileSelection(assembly: Assembly, scene: Scene): ProfileSelection {
  const [selection, setSelection] = useState<{ assembly: Assembly; hit: ProfileHit | null }>();
  const hit = selection?.assembly === assembly ? selection.hit : null;
  const row = hit && findHitRow(scene, hit);
  return {
    part: assembly.parts.find(({ mark }) => mark === row?.mark),
    highlight: useMemo(() => (hit && row ? buildHighlight(row, hit.pieceIndex) : null), [hit, row]),
    selectProfile: (newHit) => setSelection({ assembly, hit: newHit }),
  };
}
