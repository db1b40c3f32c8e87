import type { Assembly, Cassette } from '@pergola/engine';
import { defineTexts, type Language } from '@pergola/locale';

import type { Drawing, Viewport } from '../drawing';
import { layOutElevation } from './lay-out-elevation';
import { layOutFramePlan } from './lay-out-frame-plan';
import { layOutJig } from './lay-out-jig';
import { layOutSettingOut } from './lay-out-setting-out';
import { getWallName, layOutWallAnchors } from './lay-out-wall-anchors';

const titles = defineTexts({
  plan: { en: 'Plan', he: 'מבט על' },
  front: { en: 'Front', he: 'חזית' },
  side: { en: 'Side', he: 'מבט צד' },
  settingOut: { en: 'Setting out', he: 'סימון בשטח' },
  wall: { en: 'Anchors {{name}}', he: 'עוגנים {{name}}' },
  jig: { en: 'Cassette {{name}}', he: 'קסטה {{name}}' },
});

export type ViewKind = Parameters<typeof titles.en>[0];

const notes = defineTexts<ViewKind>({
  plan: {
    en: 'Outside sizes in mm. Running dimensions are to centre lines.',
    he: 'מידות חוץ במ״מ. המידות הרצות הן לציר הפרופיל.',
  },
  front: {
    en: 'Heights are from the floor. Running dimensions are to post centres.',
    he: 'הגבהים נמדדים מהרצפה. המידות הרצות הן למרכז העמוד.',
  },
  side: { en: 'Seen from the left of the plan.', he: 'מבט מצד שמאל של התוכנית.' },
  settingOut: {
    en: 'Running dimensions are to post centres. Check the diagonals before drilling.',
    he: 'המידות הרצות הן למרכז העמוד. יש לבדוק את האלכסונים לפני הקידוח.',
  },
  wall: {
    en: 'Facing the wall, from its left end. Levels are above the floor.',
    he: 'מול הקיר, מהקצה השמאלי. המפלס נמדד מהרצפה.',
  },
  jig: {
    en: 'Running dimensions are from the end of the left angle to the near edge of a slat.',
    he: 'המידות הרצות הן מקצה הזווית השמאלית ועד תחילת השלב.',
  },
});

export interface WorkshopView {
  /** Unique within the assembly, and the same in both languages. */
  key: string;
  kind: ViewKind;
  title: string;
  /** How to read the drawing. */
  note: string;
  /** The cassette that a jig view shows. */
  cassette?: Cassette;
  layOut(viewport: Viewport): Drawing;
}

/** Every drawing that the workshop builds and installs one pergola from. */
export function listWorkshopViews(assembly: Assembly, language: Language): WorkshopView[] {
  function createView(kind: ViewKind, name: string, layOut: WorkshopView['layOut']): WorkshopView {
    return {
      key: kind + name,
      kind,
      title: titles[language](kind, { name }),
      note: notes[language](kind),
      layOut,
    };
  }

  if (assembly.edges.length === 0) return [];
  const wallViews = assembly.edges.flatMap((edge, edgeIndex) => {
    const anchors = assembly.wallAnchors.filter((anchor) => anchor.edgeIndex === edgeIndex);
    if (anchors.length === 0) return [];
    return createView('wall', getWallName(edgeIndex), (viewport) =>
      layOutWallAnchors(edge, anchors, viewport),
    );
  });
  return [
    createView('plan', '', (viewport) => layOutFramePlan(assembly, viewport)),
    createView('front', '', (viewport) => layOutElevation(assembly, 'front', viewport)),
    createView('side', '', (viewport) => layOutElevation(assembly, 'side', viewport)),
    createView('settingOut', '', (viewport) => layOutSettingOut(assembly, viewport)),
    ...wallViews,
    ...assembly.cassettes.map((cassette) => ({
      ...createView('jig', cassette.mark, (viewport) => layOutJig(cassette, viewport)),
      cassette,
    })),
  ];
}
