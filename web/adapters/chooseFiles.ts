/** Opens the browser's file dialog. Resolves an empty list when the user cancels. */
export function chooseFiles(
  attributes: Partial<Pick<HTMLInputElement, 'accept' | 'multiple'>>,
): Promise<File[]> {
  const input = Object.assign(document.createElement('input'), attributes, {
    type: 'file',
    hidden: true,
  });
  // Safari sends no events for an input that is outside the document.
  document.body.append(input);
  return new Promise<File[]>(resolve => {
    input.addEventListener('change', () => resolve([...(input.files ?? [])]));
    input.addEventListener('cancel', () => resolve([]));
    input.click();
  }).finally(() => input.remove());
}
