import type {Page} from '@playwright/test';

/** Returns the visible words whose letters lie on more than one line. */
export function listBrokenWords(page: Page): Promise<string[]> {
  return page.evaluate(() => {
    const brokenWords: string[] = [];
    const walker = document.createTreeWalker(
      document.body,
      NodeFilter.SHOW_TEXT,
    );
    while (walker.nextNode()) {
      const node = walker.currentNode;
      for (const match of node.textContent!.matchAll(/[\p{L}\p{M}]+/gu)) {
        const range = document.createRange();
        range.setStart(node, match.index);
        range.setEnd(node, match.index + match[0].length);
        const lineTops = [...range.getClientRects()].map(({top}) => top);
        if (new Set(lineTops).size > 1) {
          brokenWords.push(match[0]);
        }
      }
    }
    return brokenWords;
  });
}
