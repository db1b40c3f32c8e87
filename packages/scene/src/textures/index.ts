import type { TextureName } from '../format';
import textures from './textures.json' with { type: 'json' };

/**
 * Base64 JPEGs, drawn by dev/artwork/draw-textures.ts. As JSON they load the same way in the app, in a
 * browser and on the server, with no network.
 */
export const TEXTURES: Record<TextureName, string> = textures;
