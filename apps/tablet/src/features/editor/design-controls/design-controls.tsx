import type { Catalog, Design, DesignProblem } from '@pergola/engine';
import { designFieldTerms } from '@pergola/locale';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles, useAtomSlice, useLanguage, useTexts } from '../../../ui';
import { useEditedDesign } from '../edited-design';
import { useEditorArrangement } from '../editor-layout';
import { ColorSection } from './color-section';
import { CollapsibleSection } from './control-section';
import { ExtrasSection } from './extras-section';
import { getFieldErrors } from './field-errors';
import { PostFields } from './post-fields';
import { RoofSection } from './roof-section';
import { SizeSection, type DimensionFocus } from './size-section';
import { StructureSection } from './structure-section';
import { SupportSection } from './support-section';
import { controlTexts } from './texts';

export interface DesignControlsProps {
  catalog: Catalog;
  /** Each is shown beside its field. */
  problems: readonly DesignProblem[];
  dimensionFocus: DimensionFocus;
}

function getPostPlacement({ posts }: Design): 'automatic' | 'manual' {
  return posts === null ? 'automatic' : 'manual';
}

/** Every control of the edited design. It knows nothing of projects or saving. */
export function DesignControls({ catalog, problems, dimensionFocus }: DesignControlsProps): ReactNode {
  const t = useTexts(controlTexts);
  const tField = useTexts(designFieldTerms);
  const styles = useStyles();
  const { hasTwoControlColumns } = useEditorArrangement();
  const errors = getFieldErrors(problems, useLanguage());
  const postPlacement = useAtomSlice(useEditedDesign().designAtom, getPostPlacement);
  return (
    <View style={hasTwoControlColumns && styles.columns}>
      <View style={hasTwoControlColumns && styles.firstColumn}>
        <SizeSection errors={errors} focus={dimensionFocus} />
        <RoofSection catalog={catalog} seriesError={errors.seriesId} gapError={errors.slatGapMm} />
      </View>
      <View style={hasTwoControlColumns && styles.secondColumn}>
        <SupportSection wallError={errors.wallEdges} postCountError={errors.postCount} />
        <ColorSection catalog={catalog} />
        <ExtrasSection />
        <CollapsibleSection title={tField('posts')} summary={t(postPlacement)}>
          <PostFields showsErrors={errors.posts !== undefined} />
        </CollapsibleSection>
        <StructureSection catalog={catalog} />
      </View>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  columns: { flexDirection: 'row' },
  firstColumn: { flex: 1, borderEndWidth: 1, borderEndColor: colors.rule },
  secondColumn: { flex: 1 },
}));
