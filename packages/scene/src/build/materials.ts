import { getCoatingHex, type Part } from '@pergola/engine';

import type { SceneMaterial } from '../format';

/** A sheet of this thickness is an insulated panel; a thinner one is polycarbonate. */
const MIN_PANEL_THICKNESS_MM = 30;

export function createMaterial(color: string, fields: Partial<SceneMaterial> = {}): SceneMaterial {
  return {
    color,
    metalness: 0,
    roughness: 0.9,
    opacity: 1,
    colorTexture: null,
    opacityTexture: null,
    ...fields,
  };
}

export const MATERIALS = {
  millFinish: createMaterial('#C9CBCC', { metalness: 0.9, roughness: 0.4 }),
  polycarbonate: createMaterial('#E4EEF2', { roughness: 0.12, opacity: 0.42 }),
  insulatedPanel: createMaterial('#EEEDE8', { roughness: 0.5 }),
  screenFabric: createMaterial('#3A3B3C', { opacity: 0.8 }),
  ledDiffuser: createMaterial('#FFF1C9', { roughness: 0.3 }),
  accent: createMaterial('#F2541B', { roughness: 0.6 }),
  contactShadow: createMaterial('#14110D', { opacityTexture: 'shadow' }),
  ground: createMaterial('#D9D5CB', { roughness: 1 }),
  paving: createMaterial('#D8CFC0', { colorTexture: 'paving' }),
  plaster: createMaterial('#EFE9DE', { colorTexture: 'plaster' }),
  glazing: createMaterial('#FFFFFF', { roughness: 0.08, colorTexture: 'glazing' }),
  darkMetal: createMaterial('#44474A', { roughness: 0.6 }),
  teak: createMaterial('#BC9163', { roughness: 0.7, colorTexture: 'wood' }),
  upholstery: createMaterial('#EFEBE2'),
  foliage: createMaterial('#75895A', { roughness: 0.7 }),
};

export function getPartMaterial({ role, coating, section }: Part): SceneMaterial {
  if (role === 'zip-screen') return MATERIALS.screenFabric;
  if (role === 'led-strip') return MATERIALS.ledDiffuser;
  if (role === 'sheet')
    return section.heightMm < MIN_PANEL_THICKNESS_MM ? MATERIALS.polycarbonate : MATERIALS.insulatedPanel;
  if (coating === null) return MATERIALS.millFinish;
  // Powder coating is a satin paint: it reflects like plastic, not like the metal under it.
  return createMaterial(
    getCoatingHex(coating),
    coating.finish === 'woodgrain' ? { roughness: 0.55, colorTexture: 'wood' } : { roughness: 0.42 },
  );
}
