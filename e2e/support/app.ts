import { storedItems } from '../../apps/mobile/test/stored-state';

/** Opens the web app at `path` as a returning user. The other options are those of `storedItems`. */
export async function openApp(page, { path = '/', ...state } = {}) {
  await page.addInitScript((items) => {
    // Only at the first load, so that a reload finds what the app itself has stored.
    if (window !== window.top || !location.protocol.startsWith('http') || localStorage.length > 0) return;
    for (const [key, text] of items) localStorage.setItem(key, text);
  }, storedItems(state));
  await page.goto(path);
}
