import Fuse from 'fuse.js';

const MAX_FUZZY_RESULT_COUNT = 20;
/** The share of a query's characters that may be mistyped. */
const FUZZY_THRESHOLD = 0.3;
const LATIN_DIACRITICS = /[\u0300-\u036f]/g;

export interface SearchFields {
  name: string;
  details: (string | null)[];
}

function foldText(text: string): string {
  return text.normalize('NFD').replace(LATIN_DIACRITICS, '').toLowerCase();
}

/**
 * Finds the items that contain every word of a query or, if there are none, those with a similar
 * name. Exact matches exclude fuzzy ones, so that "8A" does not also find class 8B.
 */
export class SearchIndex<Item> {
  private texts?: string[];
  private fuse?: Fuse<Item>;

  constructor(
    private readonly items: Item[],
    private readonly getFields: (item: Item) => SearchFields,
  ) {}

  findItems(query: string): Item[] {
    const words = foldText(query).split(/\s+/).filter(Boolean);
    if (words.length === 0) {
      return this.items;
    }
    const matches = this.findExactMatches(words);
    return matches.length > 0
      ? matches
      : this.findFuzzyMatches(words.join(' '));
  }

  private findExactMatches(words: string[]): Item[] {
    const texts = (this.texts ??= this.items
      .map(this.getFields)
      .map(({ name, details }) => foldText([name, ...details].join(' '))));
    return this.items.filter((_, index) =>
      words.every(word => texts[index]?.includes(word)),
    );
  }

  private findFuzzyMatches(query: string): Item[] {
    this.fuse ??= new Fuse(this.items, {
      keys: [
        { name: 'name', getFn: item => foldText(this.getFields(item).name) },
      ],
      threshold: FUZZY_THRESHOLD,
      ignoreLocation: true,
    });
    return this.fuse
      .search(query, { limit: MAX_FUZZY_RESULT_COUNT })
      .map(result => result.item);
  }
}
