import type { Page } from "@playwright/test";

/** Type is set in rem and space in px, so this acts as a phone's text size does. */
export function enlargeText(page: Page) {
  return page.addInitScript(() =>
    addEventListener("DOMContentLoaded", () => (document.documentElement.style.fontSize = "130%")),
  );
}

/** Words that are broken across lines, or that stick out of a box around them. */
export function brokenWords(page: Page) {
  return page.evaluate(() => {
    const broken: string[] = [];
    const texts = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
    while (texts.nextNode()) {
      const node = texts.currentNode;
      const parent = node.parentElement!;
      const style = getComputedStyle(parent);
      if (!parent.checkVisibility() || style.whiteSpace === "nowrap") continue;
      for (const word of node.textContent!.matchAll(/[^\s/–-]+/g)) {
        const range = new Range();
        range.setStart(node, word.index);
        range.setEnd(node, word.index + word[0].length);
        const lines = new Set(
          [...range.getClientRects()].filter((box) => box.width > 0).map((box) => box.top),
        );
        const { left, right } = range.getBoundingClientRect();
        let sticksOut = false;
        for (let around: Element | null = parent; around; around = around.parentElement) {
          const box = around.getBoundingClientRect();
          sticksOut ||= box.width > 0 && (left < box.left - 1 || right > box.right + 1);
        }
        if (lines.size > 1 || sticksOut) broken.push(word[0]);
      }
    }
    return broken;
  });
}
