const COVERED_SCREEN_RULE = `div[style*='display: none'] {
  display: flex !important;
  content-visibility: hidden;
}`;

/** A browser's caret makes each layout search the covered screens for its position. */
function removeCaretOutsideFields({ target }) {
  const selection = document.getSelection();
  if (selection.type === 'Caret' && !target.closest('input, textarea')) selection.empty();
}

/**
 * Makes a covered screen keep its layout, as it does on a phone. In a browser the navigators set
 * `display: none`, so its list would measure every row as 0 high and mount all of them.
 */
export function keepCoveredScreens() {
  const style = document.createElement('style');
  style.textContent = COVERED_SCREEN_RULE;
  document.head.append(style);
  document.addEventListener('click', removeCaretOutsideFields, { capture: true });
}
