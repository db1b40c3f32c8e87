import { LED_LAYOUTS, SCREEN_KINDS, type Extras, type ScreenKind } from '@pergola/engine';
import { designFieldTerms, ledLayoutTerms, scopeTerms } from '@pergola/locale';
import { memo, type ReactNode } from 'react';

import { ChoiceGroup, Toggle, useTexts } from '../../../ui';
import { useDesignFields, useEditedDesign } from '../edited-design';
import { CollapsibleSection } from './control-section';
import { useEdgeOptions } from './edge-options';
import { EdgePicker } from './edge-picker';
import { controlTexts } from './texts';

const FIELDS = ['extras', 'roofType', 'mount', 'wallEdges'] as const;

export const ExtrasSection = memo(function ExtrasSection(): ReactNode {
  const t = useTexts(controlTexts);
  const tField = useTexts(designFieldTerms);
  const tScope = useTexts(scopeTerms);
  const tLedLayout = useTexts(ledLayoutTerms);
  const design = useDesignFields(FIELDS);
  const { editDesign } = useEditedDesign();
  const edgeOptions = useEdgeOptions();
  const { led, hasGutter, screens } = design.extras;
  const hasLouvers = design.roofType === 'louvers';
  const ledLayouts = LED_LAYOUTS.filter((layout) => layout !== 'dividers' || !hasLouvers);
  const openEdges = edgeOptions.filter(
    ({ edgeIndex }) => design.mount !== 'wall' || !design.wallEdges.includes(edgeIndex),
  );
  const chosenNames = [
    led !== 'none' && tScope('led'),
    hasGutter && tScope('gutter'),
    ...new Set(screens.map(({ kind }) => tScope(kind))),
  ].filter(Boolean);

  function editExtras(changes: Partial<Extras>): void {
    editDesign({ extras: { ...design.extras, ...changes } });
  }

  function listScreenEdges(kind: ScreenKind): number[] {
    return screens.filter((screen) => screen.kind === kind).map(({ edgeIndex }) => edgeIndex);
  }

  function toggleScreen(kind: ScreenKind, edgeIndex: number): void {
    const otherScreens = screens.filter((screen) => screen.edgeIndex !== edgeIndex);
    const isPresent = listScreenEdges(kind).includes(edgeIndex);
    editExtras({ screens: isPresent ? otherScreens : [...otherScreens, { edgeIndex, kind }] });
  }

  return (
    <CollapsibleSection title={tField('extras')} summary={chosenNames.join(', ') || t('none')}>
      <ChoiceGroup
        label={tScope('led')}
        value={led}
        options={ledLayouts.map((value) => ({ value, label: tLedLayout(value) }))}
        onChange={(layout) => editExtras({ led: layout })}
      />
      {!hasLouvers && (
        <Toggle
          label={tScope('gutter')}
          value={hasGutter}
          onChange={(isOn) => editExtras({ hasGutter: isOn })}
        />
      )}
      {SCREEN_KINDS.map((kind) => (
        <EdgePicker
          key={kind}
          label={tScope(kind)}
          options={openEdges}
          selectedIndexes={listScreenEdges(kind)}
          onToggle={(edgeIndex) => toggleScreen(kind, edgeIndex)}
        />
      ))}
    </CollapsibleSection>
  );
});
