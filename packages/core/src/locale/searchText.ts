/** Removes case, accents and repeated white space, for comparing names. */
export function normalizeSearchText(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/\s+/g, ' ')
    .trim()
    .toLowerCase();
}

/** Keeps the items whose text contains every word of `searchText`, in any order. */
export function filterBySearchText<Item>(
  items: Item[],
  searchText: string,
  getText: (item: Item) => string
): Item[] {
  if (searchText === '') return items;
  const words = normalizeSearchText(searchText).split(' ');
  return items.filter((item) => {
    const text = normalizeSearchText(getText(item));
    return words.every((word) => text.includes(word));
  });
}
