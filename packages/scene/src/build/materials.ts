import { getCoatingHex, type Assembly, type Part } from '@pergola/engine';

import type { SceneMaterial } from '../format';

/** A sheet of this thickness is an insulated panel; a thinner one is polycarbonate. */
const MIN_PANEL_THICKNESS_MM = 30;
const MIN_LIGHT_GREEN = 190;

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
  screenFabric: createMaterial('#6A6A68', { opacity: 0.75 }),
  ledDiffuser: createMaterial('#FFF1C9', { roughness: 0.3 }),
  accent: createMaterial('#F2541B', { roughness: 0.6 }),
  contactShadow: createMaterial('#14110D', { opacityTexture: 'shadow' }),
  lawn: createMaterial('#9BAC78', { roughness: 1, colorTexture: 'lawn' }),
  paving: createMaterial('#D0CAC0', { roughness: 0.7, colorTexture: 'paving' }),
  plaster: createMaterial('#ECE8E1', { colorTexture: 'plaster' }),
  limestone: createMaterial('#EDE6D9', { colorTexture: 'stone' }),
  greyStone: createMaterial('#ADA9A2', { colorTexture: 'stone' }),
  glazing: createMaterial('#FFFFFF', { roughness: 0.08, colorTexture: 'glazing' }),
  darkMetal: createMaterial('#44474A', { roughness: 0.6 }),
  teak: createMaterial('#A98C6E', { roughness: 0.7, colorTexture: 'wood' }),
  upholstery: createMaterial('#EFEBE2', { colorTexture: 'plaster' }),
  pillow: createMaterial('#AE7E62', { colorTexture: 'plaster' }),
  hedge: createMaterial('#FFFFFF', { colorTexture: 'hedge' }),
  foliage: createMaterial('#667C48', { roughness: 0.6 }),
};

/** A light frame stands against a darker wall, so that it does not vanish into it. */
export function getWallMaterial({ parts }: Assembly): SceneMaterial {
  const coating = parts.find(({ role }) => role === 'wall-beam')?.coating;
  // Green carries most of a colour's brightness.
  const green = coating ? Number.parseInt(getCoatingHex(coating).slice(3, 5), 16) : 0;
  return green >= MIN_LIGHT_GREEN ? MATERIALS.greyStone : MATERIALS.limestone;
}

export function getPartMaterial({ role, coating, section }: Part): SceneMaterial {
  if (role === 'zip-screen') return MATERIALS.screenFabric;
  if (role === 'led-strip') return MATERIALS.ledDiffuser;
  if (role === 'sheet')
    return section.heightMm < MIN_PANEL_THICKNESS_MM ? MATERIALS.polycarbonate : MATERIALS.insulatedPanel;
  if (coating === null) return MATERIALS.millFinish;
  // Powder coating is a satin paint: it reflects like plastic, not like the metal under it.
  return createMaterial(
    getCoatingHex(coating),
    coating.finish === 'woodgrain' ? { roughness: 0.55, colorTexture: 'wood' } : { roughness: 0.36 },
  );
}
