import type {Page} from '@playwright/test';

/** Longer text is a player's own, which may be shortened or split anywhere. */
const MAX_CHECKED_WORD_LENGTH = 22;

/** Returns each visible word that is cut off at the side or split across lines. */
export function findClippedText(page: Page): Promise<string[]> {
  return page.evaluate(maxWordLength => {
    function findClippingBounds(element: Element) {
      let left = 0;
      let right = window.innerWidth;
      for (
        let parent: Element | null = element;
        parent;
        parent = parent.parentElement
      ) {
        const {overflowX, position} = getComputedStyle(parent);
        if (overflowX === 'auto' || overflowX === 'scroll') {
          return null;
        }
        if (overflowX !== 'visible') {
          const bounds = parent.getBoundingClientRect();
          left = Math.max(left, bounds.left);
          right = Math.min(right, bounds.right);
        }
        if (position === 'fixed') {
          break;
        }
      }
      return {left: left - 1, right: right + 1};
    }

    const problems = new Set<string>();
    const walker = document.createTreeWalker(
      document.body,
      NodeFilter.SHOW_TEXT,
    );
    while (walker.nextNode()) {
      const node = walker.currentNode;
      const element = node.parentElement!;
      const text = node.textContent!;
      const bounds = element.closest('svg, textarea')
        ? null
        : findClippingBounds(element);
      const isShortened =
        getComputedStyle(element).textOverflow === 'ellipsis' &&
        text.length > maxWordLength;
      if (
        !bounds ||
        isShortened ||
        // The preview moves covered screens far to the left.
        element.getBoundingClientRect().right < -window.innerWidth ||
        !element.checkVisibility()
      ) {
        continue;
      }
      for (const {0: word, index} of text.matchAll(
        /[\p{L}\p{N}]+([.,]\p{N}+)?/gu,
      )) {
        const range = document.createRange();
        range.setStart(node, index);
        range.setEnd(node, index + word.length);
        const rects = [...range.getClientRects()];
        const isSplit = rects.some(
          ({top}) => top >= rects[0].bottom - rects[0].height / 2,
        );
        const isCut = rects.some(
          ({left, right}) => left < bounds.left || right > bounds.right,
        );
        if (word.length <= maxWordLength && (isSplit || isCut)) {
          problems.add(
            `${isSplit ? 'split' : 'cut'} "${word}" in "${text.slice(0, 60)}"`,
          );
        }
      }
    }
    return [...problems];
  }, MAX_CHECKED_WORD_LENGTH);
}
