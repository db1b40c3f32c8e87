import { deepEqual } from 'fast-equals';
import { useAtomValue, type Atom } from 'jotai';
import { selectAtom } from 'jotai/utils';
import { useMemo } from 'react';

/** Renders the caller again only when the result of `select` changes in value. `select` must keep its identity. */
export function useAtomSlice<Value, Slice>(sourceAtom: Atom<Value>, select: (value: Value) => Slice): Slice {
  return useAtomValue(useMemo(() => selectAtom(sourceAtom, select, deepEqual), [sourceAtom, select]));
}
