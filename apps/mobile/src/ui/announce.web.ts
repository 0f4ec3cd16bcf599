const KEPT_MS = 7000;

// Screen readers only watch a live region that was there before its text arrived.
const region = document.createElement('div');
region.setAttribute('aria-live', 'polite');
Object.assign(region.style, {
  position: 'fixed',
  top: '0',
  width: '1px',
  height: '1px',
  overflow: 'hidden',
  opacity: '0',
});
document.body.append(region);

/** Has a screen reader say this, without moving its focus. */
export function announce(text: string): void {
  const message = document.createElement('p');
  message.textContent = text;
  region.append(message);
  setTimeout(() => message.remove(), KEPT_MS);
}
