import { initializeAcceptForm, initializeDeclineForm } from './answer-forms';
import { queryElement } from './query-element';
import { initializeViewer } from './viewer-controls';

/** Only the script reports an opening: a link preview fetches the page but does not run it. */
function reportOpenedWhenVisible(): void {
  if (document.visibilityState === 'visible') {
    navigator.sendBeacon(String(queryElement('main').dataset.openedPath));
  } else {
    document.addEventListener('visibilitychange', reportOpenedWhenVisible, { once: true });
  }
}

function loadDeferredImages(): void {
  for (const image of document.querySelectorAll<HTMLImageElement>('[data-deferred-src]')) {
    image.src = String(image.dataset.deferredSrc);
  }
}

for (const button of document.querySelectorAll<HTMLElement>('[data-dialog-id]')) {
  const dialog = queryElement<HTMLDialogElement>(`#${button.dataset.dialogId}`);
  button.addEventListener('click', () => dialog.showModal());
}
document.querySelectorAll<HTMLFormElement>('#accept-form').forEach(initializeAcceptForm);
document.querySelectorAll<HTMLFormElement>('#decline-form').forEach(initializeDeclineForm);
initializeViewer(queryElement('.viewer'));
addEventListener('load', loadDeferredImages);
reportOpenedWhenVisible();
