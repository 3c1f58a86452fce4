import i18next from 'i18next';

const HEADING_SELECTOR = '[role="heading"]:not([aria-hidden="true"] *)';

function updateDocumentMetadata(root: HTMLElement): void {
  const heading = root.querySelector(HEADING_SELECTOR);
  const screenTitle = heading?.ariaLabel ?? heading?.textContent;
  const title = [screenTitle, i18next.t('common.appName')].filter(Boolean).join(' · ');
  if (document.title !== title) {
    document.title = title;
  }
  if (document.documentElement.lang !== i18next.language) {
    document.documentElement.lang = i18next.language;
  }
}

/** Keeps the document's title equal to the open screen's heading, and its language to the app's. */
export function watchDocumentMetadata(root: HTMLElement): void {
  new MutationObserver(() => updateDocumentMetadata(root)).observe(root, {
    subtree: true,
    childList: true,
    characterData: true,
    attributeFilter: ['aria-hidden'],
  });
}
