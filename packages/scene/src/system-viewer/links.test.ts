import { expect, test } from 'vitest';

import { buildQuickLookUrl, buildSceneViewerUrl } from './links';

const sceneViewerUrl = new URL(
  buildSceneViewerUrl('https://pergola.test/m/a.glb', 'https://pergola.test/app?a=1#b'),
);

test('Scene Viewer opens the GLB with resizing off', () => {
  expect(Object.fromEntries(sceneViewerUrl.searchParams)).toEqual({
    file: 'https://pergola.test/m/a.glb',
    mode: 'ar_preferred',
    resizable: 'false',
  });
});

test("the fallback address cannot end the intent's fragment", () => {
  expect(sceneViewerUrl.hash).toMatch(
    /;S\.browser_fallback_url=https%3A%2F%2Fpergola\.test%2Fapp%3Fa%3D1%23b;end;$/,
  );
});

test('Quick Look opens the USDZ with scaling off', () => {
  expect(new URL(buildQuickLookUrl('https://pergola.test/m/a.usdz')).hash).toBe('#allowsContentScaling=0');
});
