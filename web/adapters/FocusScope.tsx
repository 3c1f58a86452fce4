import { type ReactElement, useEffect, useEffectEvent, useRef } from 'react';

import type { FocusScopeProps } from '../../src/adapters/focusScope';

const TABBABLE_SELECTOR =
  ':is(a[href], button, input, textarea, [tabindex]):not([tabindex="-1"], :disabled)';

/** Sheets and modals are appended to the document in the order in which they open. */
function containsTopDialog(scope: HTMLElement): boolean {
  const dialogs = [...document.querySelectorAll('[aria-modal="true"]')];
  return scope.contains(dialogs.at(-1) ?? null);
}

function wrapTabFocus(scope: HTMLElement, event: KeyboardEvent): void {
  const controls = [...scope.querySelectorAll<HTMLElement>(TABBABLE_SELECTOR)];
  if (event.shiftKey) {
    controls.reverse();
  }
  const focusedElement = document.activeElement;
  const isOnControl = focusedElement !== scope && scope.contains(focusedElement);
  if (!isOnControl || focusedElement === controls.at(-1)) {
    event.preventDefault();
    controls[0]?.focus();
  }
}

export function FocusScope({ isActive, onEscape, children }: FocusScopeProps): ReactElement {
  const scopeRef = useRef<HTMLDivElement>(null);
  const reportEscape = useEffectEvent(onEscape);

  useEffect(() => {
    const scope = scopeRef.current;
    if (!isActive || !scope) {
      return;
    }
    const opener = document.activeElement;
    if (!scope.contains(opener)) {
      scope.focus({ preventScroll: true });
    }

    const controller = new AbortController();
    const listenForKey = (
      type: 'keydown' | 'keyup',
      key: string,
      handleKey: (event: KeyboardEvent) => void,
    ): void =>
      document.addEventListener(
        type,
        event => event.key === key && containsTopDialog(scope) && handleKey(event),
        { capture: true, signal: controller.signal },
      );
    listenForKey('keydown', 'Tab', event => wrapTabFocus(scope, event));
    // A modal also closes on key-up, so one press never closes both.
    listenForKey('keyup', 'Escape', () => reportEscape());

    return () => {
      controller.abort();
      if (opener instanceof HTMLElement && scope.contains(document.activeElement)) {
        opener.focus({ preventScroll: true });
      }
    };
  }, [isActive]);

  return (
    <div ref={scopeRef} tabIndex={-1}>
      {children}
    </div>
  );
}
