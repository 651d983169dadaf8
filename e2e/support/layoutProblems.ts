// Checks that run inside the page. Playwright serialises each function alone,
// so neither can refer to anything outside itself.

/** Lists controls without a role, a unique label, a hint or a 48 pt target. */
export function findControlProblems(phone) {
  const MIN_TARGET_PT = 48;
  const CONTROL_SELECTOR =
    'input, button, a[href], [tabindex="0"], [role=button], [role=link], [role=tab], [role=radio], [role=switch], [role=checkbox], [role=slider]';
  const scope = phone.querySelector('dialog') ?? phone;
  const isScrollRegion = element =>
    /auto|scroll/.test(getComputedStyle(element).overflowY);
  const controls = [...scope.querySelectorAll(CONTROL_SELECTOR)].filter(
    element =>
      element.checkVisibility() &&
      !element.closest('[aria-hidden=true]') &&
      !isScrollRegion(element)
  );
  const labels = controls.map(
    control =>
      control.ariaLabel ?? (control.closest('dialog') && control.textContent)
  );

  return controls.flatMap((control, index) => {
    const { width, height } = control.getBoundingClientRect();
    return [
      !labels[index] && 'has no label',
      labels.indexOf(labels[index]) !== index && 'shares its label',
      !control.role && !control.matches('input, button') && 'has no role',
      !control.getAttribute('aria-description') && 'has no hint',
      Math.round(Math.min(width, height)) < MIN_TARGET_PT &&
        `is ${width} x ${height} pt`,
    ]
      .filter(Boolean)
      .map(problem => `"${labels[index] ?? control.textContent}" ${problem}`);
  });
}

/** Lists text that is clipped or that overlaps other text. */
export function findTextProblems(phone) {
  const TOLERANCE_PT = 2;
  const problems = new Set();

  // A glyph box can be taller than its line, so only the middle half is compared.
  function getLineBoxes(textNode) {
    const range = document.createRange();
    return [...textNode.data.matchAll(/\S+/g)].flatMap(word => {
      range.setStart(textNode, word.index);
      range.setEnd(textNode, word.index + word[0].length);
      return [...range.getClientRects()].map(
        ({ left, right, top, bottom, height }) => ({
          textNode,
          left,
          right,
          top: top + height / 4,
          bottom: bottom - height / 4,
        })
      );
    });
  }

  // Text outside a scroll view's viewport is reachable, so it is cropped, not reported.
  function cropToAncestors(box) {
    let isScrollable = false;
    for (
      let element = box.textNode.parentElement;
      element !== phone.parentElement;
      element = element.parentElement
    ) {
      const { overflowY } = getComputedStyle(element);
      if (overflowY === 'visible') continue;
      const { left, right, top, bottom } = element.getBoundingClientRect();
      isScrollable ||= /auto|scroll/.test(overflowY);
      const overflowXPt = Math.max(left - box.left, box.right - right);
      const overflowYPt = isScrollable
        ? 0
        : Math.max(top - box.top, box.bottom - bottom);
      if (Math.max(overflowXPt, overflowYPt) > TOLERANCE_PT)
        problems.add(`"${box.textNode.data}" is clipped`);
      box = {
        ...box,
        top: Math.max(box.top, top),
        bottom: Math.min(box.bottom, bottom),
      };
    }
    return box;
  }

  const boxes = [...phone.querySelectorAll('*')]
    .filter(
      element =>
        element.checkVisibility({ visibilityProperty: true }) &&
        !element.closest('dialog, [inert]')
    )
    .flatMap(element =>
      [...element.childNodes].filter(node => node instanceof Text)
    )
    .flatMap(getLineBoxes)
    .map(cropToAncestors);

  boxes.forEach((first, index) => {
    for (const second of boxes.slice(index + 1)) {
      const overlapXPt =
        Math.min(first.right, second.right) - Math.max(first.left, second.left);
      const overlapYPt =
        Math.min(first.bottom, second.bottom) - Math.max(first.top, second.top);
      if (Math.min(overlapXPt, overlapYPt) > TOLERANCE_PT) {
        problems.add(
          `"${first.textNode.data}" overlaps "${second.textNode.data}"`
        );
      }
    }
  });
  return [...problems];
}
