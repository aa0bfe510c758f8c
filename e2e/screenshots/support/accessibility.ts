import type { Page } from '@playwright/test';

/** react-native-web gives every pressable a `tabindex`, which is -1 while it is disabled. */
const CONTROL_SELECTOR = '[tabindex], a, button, input, textarea, select';

/** Returns the start of the HTML of each exposed control that lacks a role or a name. */
export function listUnlabelledControls(page: Page): Promise<string[]> {
  return page.locator(CONTROL_SELECTOR).evaluateAll((controls: HTMLElement[]) =>
    controls
      .filter((control) => control.checkVisibility() && !control.closest('[aria-hidden="true"]'))
      .filter((control) => {
        const hasRole = control.matches('[role], a[href], button, input, textarea, select');
        const name = control.ariaLabel ?? control.innerText;
        return !hasRole || name.trim() === '';
      })
      .map((control) => control.outerHTML.replace(/ (class|style)="[^"]*"/g, '').slice(0, 200)),
  );
}
