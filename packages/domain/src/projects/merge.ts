import type { Design } from '@pergola/engine';
import { deepEqual } from 'fast-equals';

import { getDesignField, indexEntries, listChangedDesignFields, type Adjustment } from './changed-fields';
import type { ProjectContent } from './records';

/** Two values that were edited independently, and the value from which both started. */
interface Versions<Value> {
  base: Value;
  local: Value;
  remote: Value;
}

function selectVersions<Value, Key extends keyof Value>(
  versions: Versions<Value>,
  key: Key,
): Versions<Value[Key]> {
  return { base: versions.base[key], local: versions.local[key], remote: versions.remote[key] };
}

function mergeValue<Value>({ base, local, remote }: Versions<Value>): Value {
  return deepEqual(base, local) ? remote : local;
}

function mergeDesign({ base, local, remote }: Versions<Design>): Design {
  const changedFields = listChangedDesignFields(base, local);
  const localEntries = Object.entries(local).filter(([key]) =>
    changedFields.includes(getDesignField(key as keyof Design)),
  );
  return { ...remote, ...Object.fromEntries(localEntries) };
}

function mergeList<Entry extends Design | Adjustment>(
  lists: Versions<Entry[]>,
  mergeEntry: (versions: Versions<Entry>) => Entry = mergeValue,
): Entry[] {
  if (deepEqual(lists.base, lists.remote)) return lists.local;
  const baseById = indexEntries(lists.base);
  const localById = indexEntries(lists.local);
  const remoteById = indexEntries(lists.remote);
  return [...new Set([...remoteById.keys(), ...localById.keys()])].flatMap((id) => {
    const [base, local, remote] = [baseById.get(id), localById.get(id), remoteById.get(id)];
    const entry =
      base && local && remote ? mergeEntry({ base, local, remote }) : mergeValue({ base, local, remote });
    return entry === undefined ? [] : [entry];
  });
}

/** A three-way merge: `remote`, with each field that `local` has changed since `base` taken from `local`. */
export function mergeContent(versions: Versions<ProjectContent>): ProjectContent {
  const designs = mergeList(selectVersions(versions, 'designs'), mergeDesign);
  // Each side may have removed the design that the other kept. A redacted `remote` has no design to lose.
  const hasLostEveryDesign = designs.length === 0 && versions.remote.designs.length > 0;
  const adjustments = selectVersions(versions, 'adjustments');
  return {
    name: mergeValue(selectVersions(versions, 'name')),
    customerName: mergeValue(selectVersions(versions, 'customerName')),
    customerPhone: mergeValue(selectVersions(versions, 'customerPhone')),
    siteAddress: mergeValue(selectVersions(versions, 'siteAddress')),
    designs: hasLostEveryDesign ? versions.local.designs : designs,
    adjustments: {
      services: mergeList(selectVersions(adjustments, 'services')),
      freeLines: mergeList(selectVersions(adjustments, 'freeLines')),
      lineOverrides: mergeList(selectVersions(adjustments, 'lineOverrides')),
      rateOverrides: mergeList(selectVersions(adjustments, 'rateOverrides')),
    },
  };
}
