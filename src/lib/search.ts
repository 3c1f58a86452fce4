function normalizeText(text: string): string {
  return text.toLowerCase().replace(/ё/g, 'е');
}

/** The server's search rule, for lists that are filtered on the device. */
export function matchesQuery(text: string, query: string): boolean {
  const normalizedText = normalizeText(text);
  return normalizeText(query)
    .split(/\s+/)
    .every(word => normalizedText.includes(word));
}
