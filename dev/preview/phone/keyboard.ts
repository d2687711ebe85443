// A phone's system gives every app these keys and moves focus for it. A browser does neither.

const TOGGLES = '[role=switch], [role=radio], [role=checkbox], [role=tab]';
const COVERED = '[aria-hidden=true]';

const allOf = (selector: string, within: ParentNode = document) => [
  ...within.querySelectorAll<HTMLElement>(selector),
];
const isInFront = (element: HTMLElement) => !element.closest(COVERED) && element.checkVisibility();
const topDialog = () => allOf('[role=dialog], [role=alertdialog]').findLast(isInFront);

/** A field that has taken the keyboard keeps it. */
export function moveFocus(element: HTMLElement): void {
  if (!isInFront(element) || allOf('input:focus, textarea:focus').some(isInFront)) return;
  if (!element.hasAttribute('tabindex')) element.tabIndex = -1;
  element.focus({ preventScroll: true });
}

function skipCovered(): void {
  const covered = allOf(COVERED);
  for (const element of covered) element.inert = true;
  setTimeout(() => covered.forEach((element) => (element.inert = false)));
}

function stopsIn(within: ParentNode): HTMLElement[] {
  return allOf('*', within).filter(
    (element) => element.tabIndex >= 0 && !element.matches(':disabled') && isInFront(element),
  );
}

/** Focus that comes in from outside the phone follows no key that was pressed here. */
export function leadFocusIn({ target }: FocusEvent): void {
  if ((target as HTMLElement).closest(COVERED)) stopsIn(topDialog() ?? document)[0]?.focus();
}

function tabAround(dialog: HTMLElement, event: KeyboardEvent): void {
  const stops = stopsIn(dialog);
  if (event.shiftKey) stops.reverse();
  event.preventDefault();
  stops[(stops.indexOf(event.target as HTMLElement) + 1) % stops.length]?.focus();
}

export function answerKey(event: KeyboardEvent): void {
  const target = event.target as HTMLElement;
  const dialog = topDialog();
  if (event.key === 'Tab') {
    if (dialog) tabAround(dialog, event);
    else skipCovered();
  } else if (event.key === 'Escape') {
    // A sheet's first button closes it. The lock is modal, and has no way round.
    if (!dialog?.ariaModal && !event.isComposing) dialog?.querySelector('button')?.click();
  } else if (target.closest(COVERED)) {
    event.stopPropagation();
    target.blur();
  } else if (event.key === ' ' && target.matches(TOGGLES)) {
    event.preventDefault();
    if (!event.repeat) target.click();
  }
}
