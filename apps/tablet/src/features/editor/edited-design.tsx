import type { Design } from '@pergola/engine';
import { useStore } from 'jotai';
import { createContext, useCallback, useContext, useMemo, type ReactNode } from 'react';

import { useAtomSlice } from '../../ui';
import { createDesignAtoms, type DesignAtoms, type ProjectAtoms } from './design-atoms';

interface EditedDesign extends DesignAtoms {
  /** `typedField` names the field being typed in, so that its keystrokes are undone together. */
  editDesign: (changes: Partial<Design> | ((design: Design) => Design), typedField?: string) => void;
}

const EditedDesignContext = createContext<EditedDesign | null>(null);

interface EditedDesignProviderProps extends ProjectAtoms {
  designId: string;
  /** Must keep its identity. */
  onChange: (designs: Design[], typedField?: string) => void;
  children: ReactNode;
}

/**
 * Gives the controls and the picture one of a project's designs, as atoms. The context does not change with the
 * design, so a keystroke renders only the components that show a changed value, and none of their containers.
 */
export function EditedDesignProvider({
  designsAtom,
  calculationAtom,
  designId,
  onChange,
  children,
}: EditedDesignProviderProps): ReactNode {
  const store = useStore();
  const editedDesign = useMemo<EditedDesign>(
    () => ({
      ...createDesignAtoms({ designsAtom, calculationAtom }, designId),
      editDesign(changes, typedField) {
        const designs = store.get(designsAtom).map((design) => {
          if (design.id !== designId) return design;
          return typeof changes === 'function' ? changes(design) : { ...design, ...changes };
        });
        onChange(designs, typedField && `${designId}:${typedField}`);
      },
    }),
    [store, designsAtom, calculationAtom, designId, onChange],
  );
  return <EditedDesignContext value={editedDesign}>{children}</EditedDesignContext>;
}

export function useEditedDesign(): EditedDesign {
  const editedDesign = useContext(EditedDesignContext);
  if (editedDesign === null) throw new Error('useEditedDesign was called outside EditedDesignProvider');
  return editedDesign;
}

/** Renders the caller again only when one of `fields` changes. `fields` must keep its identity. */
export function useDesignFields<Field extends keyof Design>(fields: readonly Field[]): Pick<Design, Field> {
  const selectFields = useCallback(
    (design: Design) =>
      Object.fromEntries(fields.map((field) => [field, design[field]])) as Pick<Design, Field>,
    [fields],
  );
  return useAtomSlice(useEditedDesign().designAtom, selectFields);
}
