// These functions run inside the page.

/** Multiplies each text's size by `scale`, as a phone's text size setting does. 1 restores it. */
export function scaleText(scale: number) {
  document.getElementById('text-scale')?.remove();
  if (scale === 1) return;
  const rules = [...document.querySelectorAll('[dir="auto"], [dir="auto"] > span')].map(
    (element, index) => {
      const { fontSize, lineHeight } = getComputedStyle(element);
      // Tab labels and page titles have a lower `maxFontSizeMultiplier`, which does not reach the DOM.
      const factor = element.closest('[role="tab"], h1') ? Math.min(scale, 1.2) : scale;
      element.setAttribute('data-text-index', String(index));
      return `[data-text-index="${index}"] {
        font-size: calc(${fontSize} * ${factor}) !important;
        line-height: calc(${lineHeight} * ${factor}) !important;
      }`;
    },
  );
  const style = document.createElement('style');
  document.head.append(Object.assign(style, { id: 'text-scale', textContent: rules.join('') }));
}

/** Returns the texts that are wider than their box or the window, without an ellipsis or a way to scroll. */
export function findClippedTexts() {
  function isInHorizontalScroller(element) {
    if (!element) return false;
    return (
      getComputedStyle(element).overflowX === 'auto' ||
      isInHorizontalScroller(element.parentElement)
    );
  }

  function isClipped(element) {
    const hasEllipsis = getComputedStyle(element).textOverflow === 'ellipsis';
    if (!hasEllipsis && element.scrollWidth > element.clientWidth + 1) return true;
    const { left, right } = element.getBoundingClientRect();
    return (left < -1 || right > innerWidth + 1) && !isInHorizontalScroller(element);
  }

  return [...document.querySelectorAll('[dir="auto"]:not(input, textarea)')]
    .filter((element) => element.checkVisibility({ visibilityProperty: true }))
    .filter((element) => !element.closest('[aria-hidden="true"], [inert]'))
    .filter(isClipped)
    .map((element) => element.textContent);
}
