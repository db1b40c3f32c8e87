import { listWorkshopViews } from '@pergola/documents/views';
import type { Assembly, Design } from '@pergola/engine';
import { getPergolaName } from '@pergola/locale';
import { useMemo, useState, type ReactNode } from 'react';

import { ChoiceGroup, Stack, Text, useLanguage, useTexts } from '../../ui';
import { DrawingView } from '../drawing/drawing-view';
import { cutListTexts } from './texts';

interface PlanBrowserProps {
  designs: Design[];
  /** One for each design, in order. */
  assemblies: Assembly[];
}

/** Fills its parent with one zoomable workshop drawing, and the choice of the others. */
export function PlanBrowser({ designs, assemblies }: PlanBrowserProps): ReactNode {
  const t = useTexts(cutListTexts);
  const language = useLanguage();
  const [designIndex, setDesignIndex] = useState(0);
  const [viewKey, setViewKey] = useState<string | null>(null);
  const assembly = assemblies[designIndex] ?? assemblies[0];
  const views = useMemo(() => (assembly ? listWorkshopViews(assembly, language) : []), [assembly, language]);
  const view = views.find(({ key }) => key === viewKey) ?? views[0];
  if (view === undefined) return null;

  return (
    <Stack grow gap="sm" padding="lg">
      {designs.length > 1 && (
        <ChoiceGroup
          label={t('pergola')}
          isLabelHidden
          appearance="chips"
          options={designs.map((design, index) => ({
            value: index,
            label: getPergolaName(designs, design.id, language),
          }))}
          value={designIndex}
          onChange={setDesignIndex}
        />
      )}
      <ChoiceGroup
        label={t('drawing')}
        isLabelHidden
        appearance="chips"
        options={views.map(({ key, title }) => ({ value: key, label: title }))}
        value={view.key}
        onChange={setViewKey}
      />
      <DrawingView key={`${designIndex}/${view.key}`} label={view.title} layOut={view.layOut} />
      <Text variant="caption" color="textMuted">
        {view.note}
      </Text>
    </Stack>
  );
}
