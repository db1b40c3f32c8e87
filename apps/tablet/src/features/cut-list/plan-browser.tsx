import { listWorkshopViews } from '@pergola/documents/views';
import type { Assembly, Design } from '@pergola/engine';
import { useMemo, useState, type ReactNode } from 'react';

import { ChoiceGroup, Stack, Text, useLanguage, useTexts } from '../../ui';
import { DrawingView } from '../drawing/drawing-view';
import { PergolaPicker } from '../projects/pergola-picker';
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
  const [selectedDesignId, setSelectedDesignId] = useState<string | null>(null);
  const [viewKey, setViewKey] = useState<string | null>(null);
  const assembly = assemblies.find(({ designId }) => designId === selectedDesignId) ?? assemblies[0];
  const views = useMemo(() => (assembly ? listWorkshopViews(assembly, language) : []), [assembly, language]);
  const view = views.find(({ key }) => key === viewKey) ?? views[0];
  if (assembly === undefined || view === undefined) return null;

  return (
    <Stack grow gap="sm" padding="lg">
      {designs.length > 1 && (
        <PergolaPicker
          designs={designs}
          selectedDesignId={assembly.designId}
          onSelect={setSelectedDesignId}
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
      <DrawingView key={`${assembly.designId}/${view.key}`} label={view.title} layOut={view.layOut} />
      <Text variant="caption" color="textMuted">
        {view.note}
      </Text>
    </Stack>
  );
}
