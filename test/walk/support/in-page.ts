// These run in the browser, so each stands alone.

/** Enlarges the text and nothing else, as a phone's setting does. A scale of 1 puts it back. */
export function scaleText(scale) {
  for (const animation of document.getAnimations()) if (animation.id === 'text') animation.cancel();
  if (scale === 1) return;
  const sizes = [...document.querySelectorAll('[dir], [dir] > span, input, textarea')]
    .filter((element) => !element.closest('[aria-hidden=true]:not([data-label])'))
    .map((element) => {
      const { fontSize, lineHeight } = getComputedStyle(element);
      const scaled = (size) => (size === 'normal' ? size : `${parseFloat(size) * scale}px`);
      return [element, { fontSize: scaled(fontSize), lineHeight: scaled(lineHeight) }];
    });
  // A finished animation overrides a style without touching what React wrote.
  for (const [element, size] of sizes) element.animate(size, { id: 'text', fill: 'forwards' });
}

/** Whether every text stays in its place for a few frames, as it does once nothing slides. */
export async function isAtRest() {
  const places = () =>
    JSON.stringify(
      [...document.querySelectorAll('[dir]')].map((text) => text.getBoundingClientRect()),
    );
  await new Promise((idle) => requestIdleCallback(idle, { timeout: 500 }));
  const before = places();
  for (let frames = 0; frames < 3; frames++) await new Promise(requestAnimationFrame);
  return places() === before;
}

/** Each piece of text in view, and whether a box around it, or the window, cuts it off. */
export function readTexts() {
  const root = [...document.querySelectorAll('[aria-modal=true]')].at(-1) ?? document.body;
  const SLACK = 2;

  function isCut(node) {
    const range = document.createRange();
    range.selectNodeContents(node);
    const ink = range.getBoundingClientRect();
    // A line's box is taller than its letters, and a wrapped line ends in a space that hangs out.
    const spare = parseFloat(getComputedStyle(node.parentElement).fontSize) * 0.3 + SLACK;
    const side = range.getClientRects().length > 1 ? spare : SLACK;
    const scrolls = { x: false, y: false };
    for (let box = node.parentElement; box; box = box.parentElement) {
      const { overflowX, overflowY, borderLeftWidth, display } = getComputedStyle(box);
      if (display === 'contents') continue;
      const edge = box.getBoundingClientRect();
      scrolls.x ||= /auto|scroll/.test(overflowX);
      scrolls.y ||= /auto|scroll/.test(overflowY);
      const bounds = overflowX === 'hidden' || borderLeftWidth !== '0px' || box === root;
      const pastSide = ink.left < edge.left - side || ink.right > edge.right + side;
      const pastEnd = ink.top < edge.top - spare || ink.bottom > edge.bottom + spare;
      if (bounds && !scrolls.x && pastSide) return true;
      if (overflowY === 'hidden' && !scrolls.y && pastEnd) return true;
      if (box === root) break;
    }
    return false;
  }

  const texts = [];
  const walker = document.createTreeWalker(root, NodeFilter.SHOW_TEXT);
  for (let node = walker.nextNode(); node; node = walker.nextNode()) {
    const holder = node.parentElement;
    if (!node.data.trim() || !holder.checkVisibility({ opacityProperty: true })) continue;
    // A top bar shortens the names of the company and the terminal on purpose.
    const shortened =
      holder.closest('[role=banner], :has(> h1)') &&
      getComputedStyle(holder).textOverflow === 'ellipsis';
    texts.push({ text: node.data, cut: !shortened && isCut(node) });
  }
  return texts;
}

/** Pairs of a text, typed or not, and the text or icon that it is drawn over. */
export function findOverlaps() {
  const root = [...document.querySelectorAll('[aria-modal=true]')].at(-1) ?? document.body;
  const SLACK = 1;
  const shared = (one, other) => ({
    left: Math.max(one.left, other.left),
    right: Math.min(one.right, other.right),
    top: Math.max(one.top, other.top),
    bottom: Math.min(one.bottom, other.bottom),
  });

  // A line's box is taller than its letters, and a wrapped line ends in a space that hangs out.
  function linesOf(text, { fontSize }) {
    const range = document.createRange();
    range.selectNodeContents(text);
    const spare = parseFloat(fontSize) * 0.3;
    return [...range.getClientRects()].map(({ left, right, top, bottom }, index, lines) => ({
      left,
      right: index < lines.length - 1 ? right - spare : right,
      top: top + spare,
      bottom: bottom - spare,
    }));
  }

  function insidePadding({ left, right, top, bottom }, style) {
    return {
      left: left + parseFloat(style.paddingLeft),
      right: right - parseFloat(style.paddingRight),
      top: top + parseFloat(style.paddingTop),
      bottom: bottom - parseFloat(style.paddingBottom),
    };
  }

  const overlaps = [];
  function draw(name, boxes, { drawn, clip }) {
    const marks = boxes.map((box) => ({ name, box: clip ? shared(box, clip) : box }));
    for (const mark of marks)
      for (const earlier of drawn) {
        const { left, right, top, bottom } = shared(mark.box, earlier.box);
        if ((name || earlier.name) && Math.min(right - left, bottom - top) > SLACK)
          overlaps.push([earlier.name, name].map((text) => text || 'an icon'));
      }
    drawn.push(...marks);
  }

  function visit(element, outer) {
    const style = getComputedStyle(element);
    if (style.display === 'none' || style.visibility === 'hidden' || style.opacity === '0') return;
    const edge = element.getBoundingClientRect();
    // Content scrolls under what is fixed, and a filled panel or heading covers it on purpose.
    const scrolls = /auto|scroll/.test(style.overflow);
    const floats =
      /absolute|sticky/.test(style.position) && style.backgroundColor !== 'rgba(0, 0, 0, 0)';
    let layer = outer;
    if (element.childElementCount > 0 && (scrolls || floats)) layer = { drawn: [] };
    else if (style.overflow === 'hidden')
      layer = { ...outer, clip: shared(edge, outer.clip ?? edge) };

    if (element.matches('svg[viewBox="0 0 24 24"] > path')) draw('', [edge], layer);
    else if (element.matches('input, textarea'))
      draw(element.value, element.value ? [insidePadding(edge, style)] : [], layer);
    else
      for (const child of element.childNodes)
        if (child instanceof Element) visit(child, layer);
        else if (child.data.trim()) draw(child.data, linesOf(child, style), layer);
  }

  visit(root, { drawn: [] });
  return overlaps;
}

export function measureControls() {
  const roles = ['button', 'link', 'checkbox', 'radio', 'switch', 'tab'];
  const selector = ['input, textarea', ...roles.map((role) => `[role=${role}]`)].join();
  // Neither can be pressed: a toggle's mark, and the magnifier that Paper gives a button's role.
  const onlyDrawn = '[inert] *, [data-testid=search-bar-icon][aria-disabled=true]';
  return [...document.querySelectorAll(selector)]
    .filter((control) => !control.matches(onlyDrawn))
    .filter((control) => control.checkVisibility({ opacityProperty: true }))
    .map((control) => {
      const { width, height } = control.getBoundingClientRect();
      const name = control.ariaLabel ?? control.textContent;
      return { name, width: Math.round(width), height: Math.round(height) };
    });
}

/** Labels of Paper's buttons and segments that take two lines here, and get one on a phone. */
export function findWrappedLabels() {
  return [...document.querySelectorAll('[data-testid$=-text], [data-testid$=-label]')]
    .filter((label) => label.clientHeight > 1.5 * parseFloat(getComputedStyle(label).lineHeight))
    .map((label) => label.textContent);
}
