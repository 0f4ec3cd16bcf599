import type { ShareLink } from './share';

function allowDismissal(error: DOMException) {
  if (error.name !== 'AbortError') throw error;
}

export const shareOnDevice: ShareLink = async (link) => {
  if (navigator.canShare?.(link)) {
    await navigator.share(link).catch(allowDismissal);
    return 'offered';
  }
  await navigator.clipboard.writeText(link.url);
  return 'copied';
};
