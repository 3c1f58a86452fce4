// react-native-web presses only buttons on Space.
const SPACE_OPERATED_SELECTOR = ['checkbox', 'radio', 'switch', 'tab', 'menuitem']
  .map(role => `[role="${role}"]`)
  .join();

export function pressControlOnSpace(event: KeyboardEvent): void {
  const control = event.target;
  if (
    event.key === ' ' &&
    control instanceof HTMLElement &&
    control.matches(SPACE_OPERATED_SELECTOR)
  ) {
    // Space would also scroll the page.
    event.preventDefault();
    if (!event.repeat) {
      control.click();
    }
  }
}
