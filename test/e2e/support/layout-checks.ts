// These functions run in the page.

/** Lists the visible controls that are smaller than 48 × 48. */
export function listSmallTargets() {
  const controls = document.querySelectorAll(
    'button, a, input, textarea, [role=checkbox], [role=radio], [role=tab]',
  );
  return [...controls]
    .filter((control) => control.checkVisibility())
    .filter((control) => Math.min(control.offsetWidth, control.offsetHeight) < 48)
    .map((control) => control.ariaLabel ?? control.textContent);
}

/** Lists visible text that is cut off or reaches past the side of the window or of its parent. */
export function listClippedText() {
  return [...document.querySelectorAll('[dir=auto]')]
    .filter((text) => text.checkVisibility())
    .filter((text) => {
      const { left, right } = text.getBoundingClientRect();
      const maxRight = Math.min(window.innerWidth, text.parentElement.getBoundingClientRect().right);
      // The household pill shortens a long label by design, and has the whole label as its name.
      const isPill = text.parentElement.ariaLabel?.startsWith(`${text.textContent}: `);
      const visibleWidth =
        getComputedStyle(text).overflowX === 'visible' ? window.innerWidth - left : text.clientWidth;
      const isCutOff = text.scrollWidth > visibleWidth + 1 && !isPill;
      return left < 0 || right > maxRight + 1 || isCutOff;
    })
    .map((text) => text.textContent);
}

/** Lists the visible words and amounts that are split over two lines for lack of width. */
export function listBrokenWords() {
  const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  const range = document.createRange();
  const brokenWords = [];
  while (walker.nextNode()) {
    for (const { 0: word, index } of walker.currentNode.data.matchAll(
      /₩?\d[\d,]*\d원?|[A-Za-z]+|[가-힣]+/g,
    )) {
      range.setStart(walker.currentNode, index);
      range.setEnd(walker.currentNode, index + word.length);
      const lineTops = new Set([...range.getClientRects()].map(({ top }) => top));
      if (lineTops.size > 1) brokenWords.push(word);
    }
  }
  return brokenWords;
}
