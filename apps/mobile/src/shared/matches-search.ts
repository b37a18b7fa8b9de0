function normalizeText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
}

/** True if every word of `searchText` occurs in one of `fields`, ignoring letter case and accents. */
export function matchesSearch(searchText: string, fields: (string | null)[]): boolean {
  const searchedText = normalizeText(fields.join(' '));
  return normalizeText(searchText)
    .split(/\s+/)
    .every((word) => searchedText.includes(word));
}
