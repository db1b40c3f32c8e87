import type { Assembly, Catalog, Design, DesignProblem, DimensionField } from '@pergola/engine';
import { designFieldTerms } from '@pergola/locale';
import type { ReactNode, Ref } from 'react';
import { View } from 'react-native';
import useLatestCallback from 'use-latest-callback';

import { createStyles, useLanguage, useTexts } from '../../../ui';
import { changePostCount } from './change-post-count';
import { ColorSection } from './color-section';
import { CollapsibleSection } from './control-section';
import { listEdgeOptions } from './edge-options';
import { ExtrasSection } from './extras-section';
import { getFieldErrors } from './field-errors';
import type { EditDesign } from './memoize-section';
import { PostFields } from './post-fields';
import { RoofSection } from './roof-section';
import { SizeSection, type DimensionInputs } from './size-section';
import { StructureSection } from './structure-section';
import { SupportSection } from './support-section';
import { controlTexts } from './texts';

interface DesignControlsProps {
  ref?: Ref<DimensionInputs>;
  design: Design;
  /** Called on every keystroke. `typedField` names the field being typed in, if any. */
  onChange: (design: Design, typedField?: string) => void;
  catalog: Catalog;
  /** The design's latest assembly that could be built; see `useBuiltAssembly`. */
  assembly: Assembly;
  /** Each is shown beside its field. */
  problems: readonly DesignProblem[];
  hasTwoColumns?: boolean;
  onDimensionFocusChange?: (field: DimensionField | undefined) => void;
}

/** Every control of one pergola. It knows nothing of projects or saving. */
export function DesignControls({
  ref,
  design,
  onChange,
  catalog,
  assembly,
  problems,
  hasTwoColumns,
  onDimensionFocusChange,
}: DesignControlsProps): ReactNode {
  const t = useTexts(controlTexts);
  const tField = useTexts(designFieldTerms);
  const styles = useStyles();
  const language = useLanguage();
  const errors = getFieldErrors(problems, language);
  const edgeOptions = listEdgeOptions(assembly.edges, language);
  const series = catalog.series.find(({ id }) => id === design.seriesId);

  const editDesign = useLatestCallback<EditDesign>((changes, typedField) =>
    onChange(typeof changes === 'function' ? changes(design) : { ...design, ...changes }, typedField),
  );
  const editPostCount = useLatestCallback((postCount: number) =>
    onChange(changePostCount(design, assembly.beamLines, postCount)),
  );
  const sectionProps = { design, editDesign };

  return (
    <View style={hasTwoColumns && styles.columns}>
      <View style={hasTwoColumns && styles.firstColumn}>
        <SizeSection {...sectionProps} ref={ref} errors={errors} onFocusChange={onDimensionFocusChange} />
        <RoofSection
          {...sectionProps}
          catalog={catalog}
          seriesError={errors.seriesId}
          gapError={errors.slatGapMm}
        />
      </View>
      <View style={hasTwoColumns && styles.secondColumn}>
        <SupportSection
          {...sectionProps}
          edgeOptions={edgeOptions}
          wallError={errors.wallEdges}
          postCountError={errors.postCount}
          onPostCountChange={editPostCount}
        />
        <ColorSection {...sectionProps} standardColorCodes={series?.standardColorCodes ?? []} />
        <ExtrasSection {...sectionProps} edgeOptions={edgeOptions} />
        <CollapsibleSection
          title={tField('posts')}
          summary={t(design.posts === null ? 'automatic' : 'manual')}
        >
          <PostFields
            {...sectionProps}
            assembly={assembly}
            edgeOptions={edgeOptions}
            showsErrors={errors.posts !== undefined}
          />
        </CollapsibleSection>
        <StructureSection {...sectionProps} catalog={catalog} />
      </View>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  columns: { flexDirection: 'row' },
  firstColumn: { flex: 1, borderEndWidth: 1, borderEndColor: colors.rule },
  secondColumn: { flex: 1 },
}));
