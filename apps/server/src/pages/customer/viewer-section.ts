import { customerLinkRoutes as routes } from '@pergola/api/routes/customer-links';
import type { ModelFileName } from '@pergola/api/routes/models';
import { html, type Markup } from '@pergola/documents/html';
import { quoteTexts } from '@pergola/documents/quote';
import { getPergolaName } from '@pergola/locale';
import type { ViewPreset } from '@pergola/scene/camera';
import { toString as renderQrCode } from 'qrcode';

import type { CustomerQuote } from '../../features/customer-links/customer-quotes';
import type { DesignSources } from './design-sources';
import { buildQuotePath, renderDialog, renderIcon } from './page-parts';
import { customerTexts } from './texts';

const VIEW_PRESETS = ['corner', 'front', 'top', 'under'] as const satisfies ViewPreset[];

function getDesignSources(quote: CustomerQuote, designIndex: number, publicUrl: string): DesignSources {
  const buildModelUrl = (fileName: ModelFileName): string =>
    publicUrl + buildQuotePath(routes.getCustomerModel, quote, { designIndex, fileName });
  return {
    posterPath: buildQuotePath(routes.getCustomerDrawing, quote, { designIndex, drawingName: 'picture' }),
    scenePath: buildQuotePath(routes.getCustomerScene, quote, { designIndex }),
    glbUrl: buildModelUrl('pergola.glb'),
    usdzUrl: buildModelUrl('pergola.usdz'),
  };
}

/** For a browser with no AR viewer: a QR code that opens the page on a phone. */
async function renderQrDialog(quote: CustomerQuote, publicUrl: string): Promise<Markup> {
  const { language } = quote.copy.content;
  const t = customerTexts[language];
  const pageUrl = publicUrl + buildQuotePath(routes.getCustomerOptionPage, quote);
  const qrCodeUrl = `data:image/svg+xml,${encodeURIComponent(await renderQrCode(pageUrl, { type: 'svg' }))}`;
  const content = html`<p>${t('scanForAr')}</p><img class="qr-code" src="${qrCodeUrl}" alt="${t('qrCode')}" />`;
  return renderDialog('qr-dialog', t('showInYard'), language, content);
}

/** Shows a drawing until the script has loaded the 3D view, and permanently where WebGL is unavailable. */
export async function renderViewer(quote: CustomerQuote, publicUrl: string): Promise<Markup> {
  const { designs, language } = quote.copy.content;
  const t = customerTexts[language];
  const sources = designs.map((_design, index) => getDesignSources(quote, index, publicUrl));
  const designOptions = designs.map(
    ({ id }) => html`<option>${getPergolaName(designs, id, language)}</option>`,
  );
  const presetInputs = VIEW_PRESETS.map(
    (preset, index) => html`<label>
      <input type="radio" name="preset" value="${preset}" ${index === 0 && 'checked'} /><span>${t(preset)}</span>
    </label>`,
  );
  return html`<form class="viewer" aria-label="${t('viewer')}" autocomplete="off" data-sources="${JSON.stringify(sources)}">
      <div class="viewer-surface">
        <img class="viewer-poster" src="${sources[0]?.posterPath}" alt="${quoteTexts[language]('pictureCaption')}" />
      </div>
      <select aria-label="${t('headingOfSeveral')}" ${designs.length === 1 && 'hidden'}>${designOptions}</select>
      <p class="viewer-hint">${renderIcon('rotate')}${t('dragHint')}</p>
      <div class="viewer-presets">${presetInputs}</div>
      <button type="button" class="button viewer-ar">${renderIcon('ar')}${t('showAtRealSize')}</button>
    </form>
    ${await renderQrDialog(quote, publicUrl)}`;
}
