import { useSyncExternalStore } from 'react';

const USUAL_REM_PX = 16;

const readScale = () => Number.parseFloat(getComputedStyle(document.documentElement).fontSize) / USUAL_REM_PX;

/** Browsers send no event when their text size changes, but a box of one rem changes with it. */
function watchScale(onChange: () => void) {
  const probe = document.createElement('div');
  Object.assign(probe.style, { position: 'fixed', width: '1rem', visibility: 'hidden' });
  document.body.append(probe);
  const observer = new ResizeObserver(onChange);
  observer.observe(probe);
  return () => {
    observer.disconnect();
    probe.remove();
  };
}

export const useSystemTextScale = (): number => useSyncExternalStore(watchScale, readScale);
