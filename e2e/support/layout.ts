/** The texts that a card or the window cuts off. What scrolls sideways may run past its ends. */
export const clippedTexts = (page) =>
  page.evaluate(() => {
    const SLACK = 1;

    function isCut(text, element) {
      const range = document.createRange();
      range.selectNodeContents(text);
      const { left, right } = range.getBoundingClientRect();
      const { top, bottom } = element.getBoundingClientRect();
      // A line may end in a space, which is allowed to hang over the edge.
      const hang = Number.parseFloat(getComputedStyle(element).fontSize) / 3;
      for (let box = element; box; box = box.parentElement) {
        const { overflowX, overflowY } = getComputedStyle(box);
        const edge = box.getBoundingClientRect();
        if (overflowX === 'hidden' && (left < edge.left - hang || right > edge.right + hang)) return true;
        if (overflowY === 'hidden' && (top < edge.top - SLACK || bottom > edge.bottom + SLACK)) return true;
        if (overflowX === 'auto' || overflowY === 'auto') return false;
      }
      return false;
    }

    return [...document.querySelectorAll('main *')]
      .filter((element) => element.checkVisibility())
      .flatMap((element) => [...element.childNodes].filter((node) => node instanceof Text && isCut(node, element)))
      .map((text) => text.data);
  });

/** The controls that are under 44 points wide or high. */
export const smallTargets = (page) =>
  page
    .locator('button, a, input, [role=button], [role=radio], [role=switch], [role=checkbox]')
    .filter({ visible: true })
    .evaluateAll((controls) =>
      controls
        .filter(({ offsetWidth, offsetHeight }) => Math.min(offsetWidth, offsetHeight) < 44)
        .map(
          (control) => `${control.ariaLabel ?? control.textContent}: ${control.offsetWidth}x${control.offsetHeight}`,
        ),
    );

/** Changes the browser's own text size setting. */
export async function doubleTextSize(page) {
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Page.enable');
  await devTools.send('Page.setFontSizes', { fontSizes: { standard: 32 } });
}

export async function centreOf(locator) {
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}
