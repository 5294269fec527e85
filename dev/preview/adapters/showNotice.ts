const NOTICE_DURATION_MS = 6000;

/** Says what a phone would have opened, above the app and without blocking it. */
export function showNotice(text: string): void {
  const notice = document.createElement('p');
  notice.textContent = text;
  notice.popover = 'auto';
  notice.style.cssText =
    'margin: 12px; padding: 12px; border-radius: 12px; font: 13px system-ui; overflow-wrap: anywhere';
  document.body.append(notice);
  notice.showPopover();
  setTimeout(() => notice.remove(), NOTICE_DURATION_MS);
}
