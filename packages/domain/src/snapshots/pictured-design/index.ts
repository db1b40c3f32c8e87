import type { Design } from '@pergola/engine';

import type { Snapshot } from '..';
import { hashJson } from '../../hash-json';

/** Leaves out `id` and `name`, which no picture shows. */
export function hashDesign({ id, name, ...choices }: Design): string {
  return hashJson(choices);
}

/** The pictures of a pergola that is none of `designs`. A site photo shows no design, so it is never listed. */
export function listOutdatedSnapshotIds(snapshots: Snapshot[], designs: Design[]): string[] {
  const designHashes = designs.map(hashDesign);
  return snapshots
    .filter(({ designHash }) => designHash !== null && !designHashes.includes(designHash))
    .map(({ id }) => id);
}

/** A quote prints its picture as the first pergola, so a picture of another one does not serve either. */
export function listUnquotableSnapshotIds(snapshots: Snapshot[], designs: Design[]): string[] {
  return listOutdatedSnapshotIds(snapshots, designs.slice(0, 1));
}

/** The picture that a quote prints: `chosenId`, or null for the drawing if that picture is unquotable. */
export function resolveQuoteSnapshotId(
  chosenId: string | null,
  snapshots: Snapshot[],
  designs: Design[],
): string | null {
  return chosenId === null || listUnquotableSnapshotIds(snapshots, designs).includes(chosenId)
    ? null
    : chosenId;
}
