// Each check returns a description of every problem on the topmost screen or sheet of a BrowserApp.

import axe from 'axe-core';

const FAILURE_PATTERN =
  /这一页显示不出来|这里没有内容|This page could not be shown|Nothing here|undefined|NaN|\[object |\{\w+\}/g;
const COST_PATTERN = /.*(毛利|净利|成本|进价|库存金额).*/g;
const CHINESE_PATTERN = /\p{Script=Han}+/gu;

/** The language's own name, and the amount in capitals that makes an IOU hard to alter. */
const ALWAYS_CHINESE_PATTERN = /^(中文|[零壹贰叁肆伍陆柒捌玖拾佰仟万元角分整]+)$/;

const getTopLayer = (app) => app.page.locator('#root, [aria-modal=true]').last();

const findMatches = async (app, pattern) =>
  (await getTopLayer(app).innerText()).match(pattern) ?? [];

/** Runs in the page. */
function listClippedTexts(layer) {
  const TOLERANCE_PX = 1.5;

  function isClipped(element, textBounds) {
    const hiddenHeight = element.scrollHeight - element.clientHeight;
    if (element instanceof HTMLElement && hiddenHeight > textBounds.height / 2) return true;
    for (let box = element; box; box = box.parentElement) {
      const { overflowX, display } = getComputedStyle(box);
      if (overflowX === 'auto') return false;
      if (display === 'contents') continue;
      const { left, right } = box.getBoundingClientRect();
      if (textBounds.left < left - TOLERANCE_PX || textBounds.right > right + TOLERANCE_PX)
        return true;
    }
    return false;
  }

  const texts = [];
  const walker = document.createTreeWalker(layer, NodeFilter.SHOW_TEXT);
  const range = document.createRange();
  while (walker.nextNode()) {
    const { parentElement, data } = walker.currentNode;
    if (!parentElement.checkVisibility() || parentElement.closest('[aria-hidden=true]')) continue;
    // Words are measured singly, because a space at the end of a line may hang outside its box.
    const hasClippedWord = [...data.matchAll(/\S+/g)].some(({ 0: word, index }) => {
      range.setStart(walker.currentNode, index);
      range.setEnd(walker.currentNode, index + word.length);
      const isSplit = /^([+-]?¥[\d,.]+|\w+)$/.test(word) && range.getClientRects().length > 1;
      return isSplit || isClipped(parentElement, range.getBoundingClientRect());
    });
    if (hasClippedWord) texts.push(data);
  }
  return texts;
}

/** Finds text that is truncated, leaves its container, or breaks inside a word or an amount. */
export async function findClippedText(app) {
  const texts = await getTopLayer(app).evaluate(listClippedTexts);
  return texts.map((text) => `clipped text: ${text}`);
}

export async function findFailureText(app) {
  if ((await app.getControl('heading').count()) === 0) return ['blank screen'];
  return (await findMatches(app, FAILURE_PATTERN)).map((text) => `failure text: ${text}`);
}

/** Finds labels of cost and profit, apart from what users typed, which `enteredText` contains. */
export async function findCostText(app, enteredText) {
  return (await findMatches(app, COST_PATTERN))
    .filter((text) => !enteredText.includes(JSON.stringify(text)))
    .map((text) => `cost or profit: ${text}`);
}

/** Finds Chinese text other than what users typed, which `enteredText` contains. */
export async function findUntranslatedText(app, enteredText = '') {
  return (await findMatches(app, CHINESE_PATTERN))
    .filter((text) => !enteredText.includes(text) && !ALWAYS_CHINESE_PATTERN.test(text))
    .map((text) => `untranslated text: ${text}`);
}

export async function findAccessibilityViolations(app) {
  if (await app.page.evaluate(() => window.axe === undefined)) await app.page.evaluate(axe.source);
  const violations = await getTopLayer(app).evaluate(
    async (layer) =>
      (await window.axe.run(layer, { resultTypes: ['violations'], preload: false })).violations,
  );
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `axe ${id}: ${nodes[0].html} ${nodes[0].failureSummary}`);
}
