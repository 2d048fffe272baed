import type { LocalNotification } from '@platform/pushChannel';

import { getPermission, setPermission } from './fakePushChannel';

const BANNER_DURATION_MS = 8000;

function createElement<Tag extends keyof HTMLElementTagNameMap>(
  tag: Tag,
  properties: Partial<HTMLElementTagNameMap[Tag]>,
  ...children: (Node | string)[]
): HTMLElementTagNameMap[Tag] {
  const element = Object.assign(document.createElement(tag), properties);
  element.append(...children);
  return element;
}

const banners = createElement('div', { className: 'system-banners' });

export function drawSystemBars(): void {
  document.body.append(
    createElement('div', { className: 'system-status-bar', ariaHidden: 'true' }),
    createElement('div', { className: 'system-home-indicator' }),
    banners,
  );
}

export function showBanner({ id, title, body }: LocalNotification, open: () => void): void {
  const banner = createElement(
    'div',
    { id, className: 'system-banner', role: 'status' },
    createElement('strong', {}, title),
    createElement('span', {}, body),
  );
  banner.dataset.testid = 'preview-notification';
  banner.addEventListener('click', () => {
    banner.remove();
    open();
  });
  banners.prepend(banner);
  setTimeout(() => banner.remove(), BANNER_DURATION_MS);
}

export function listBannerIds(): string[] {
  return Array.from(banners.children, banner => banner.id);
}

export function removeBanner(id: string): void {
  banners.children.namedItem(id)?.remove();
}

export function showSettings(): void {
  const checkbox = createElement('input', {
    type: 'checkbox',
    checked: getPermission() === 'granted',
    onchange: () => setPermission(checkbox.checked ? 'granted' : 'denied'),
  });
  const returnToApp = (): void => {
    dialog.remove();
    // AppState reports `active` on this event, as a phone does when the app returns to the foreground.
    document.dispatchEvent(new Event('visibilitychange'));
  };
  const dialog = createElement(
    'div',
    { className: 'system-settings', role: 'dialog', ariaLabel: 'System settings' },
    createElement('h1', {}, 'System settings'),
    createElement('label', {}, 'Allow notifications from Laneside', checkbox),
    createElement('button', { onclick: returnToApp }, 'Back to Laneside'),
  );
  document.body.append(dialog);
}
