import AxeBuilder from '@axe-core/playwright';

const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

export async function listAxeViolations(page) {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .withTags(WCAG_TAGS)
    .analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html, failureSummary }) => {
      const reason = failureSummary.split('\n')[1].trim();
      return `${id}: ${reason} in ${html.replace(/ (class|style)="[^"]*"/g, '').slice(0, 120)}`;
    }),
  );
}

/** Lists the texts and spoken labels of the top layer that hold a currency symbol and a digit. */
export async function listVisibleAmounts(page) {
  const lines = (await page.locator('body').ariaSnapshot()).split('\n');
  return lines.filter((line) => /[$€£¥]\d/.test(line)).map((line) => `amount: ${line.trim()}`);
}

/** Lists the top layer's small targets, and its truncated, overflowing and mid-word broken texts. */
export function listLayoutProblems(page) {
  return page.evaluate(() => {
    const MIN_TARGET_SIZE = 44;
    // A switch's target is its whole row.
    const CONTROLS =
      'input:not([role=switch]), textarea, [role=slider], button, [role=radio], [role=tab], [role=checkbox]';

    function listElements(selector) {
      return [...document.querySelectorAll(selector)].filter(
        (element) => element.checkVisibility() && !element.closest('[aria-hidden=true]'),
      );
    }

    function isTooSmall(element) {
      return Math.min(element.offsetWidth, element.offsetHeight) < MIN_TARGET_SIZE;
    }

    function isTruncated(element) {
      return (
        getComputedStyle(element).textOverflow === 'ellipsis' &&
        (element.scrollWidth > element.clientWidth ||
          element.scrollHeight > element.clientHeight + 4)
      );
    }

    function isOverflowing(element) {
      const { left, right, top, bottom } = element.getBoundingClientRect();
      let isInScrollView = false;
      for (let parent = element.parentElement; parent; parent = parent.parentElement) {
        const { overflowX, overflowY, display } = getComputedStyle(parent);
        if (overflowX === 'auto') return false;
        if (display === 'contents') continue;
        isInScrollView ||= overflowY === 'auto';
        const box = parent.getBoundingClientRect();
        if (box.width === 0 || box.height === 0) continue;
        if (left < box.left - 1 || right > box.right + 1) return true;
        if (!isInScrollView && (top < box.top - 2 || bottom > box.bottom + 2)) return true;
      }
      return false;
    }

    function hasBrokenWord(element) {
      const textNodes = [...element.childNodes].filter((node) => node instanceof Text);
      return textNodes.some((node) =>
        [...node.data.matchAll(/\p{Script=Latin}+|\d[\d.,]*\d/gu)].some(({ 0: word, index }) => {
          const range = new Range();
          range.setStart(node, index);
          range.setEnd(node, index + word.length);
          return new Set([...range.getClientRects()].map(({ top }) => top)).size > 1;
        }),
      );
    }

    const texts = listElements('[dir=auto]:not(input, textarea, :empty)');
    const elementsByProblem = {
      'small target': listElements(CONTROLS).filter(isTooSmall),
      truncated: texts.filter(isTruncated),
      overflowing: texts.filter(isOverflowing),
      'broken word': texts.filter(hasBrokenWord),
    };
    return Object.entries(elementsByProblem).flatMap(([problem, elements]) =>
      elements.map((element) => `${problem}: ${element.ariaLabel ?? element.textContent}`),
    );
  });
}
