import { getComparisonKey, parseName, removeAccents } from './text';
import { rejectValue, type Validation } from './validation';

export type Site = { id: string; name: string; createdAt: string };

/** Represents the draws whose `siteId` is null. It is never stored. */
export const UNASSIGNED_SITE = { id: null, name: 'Unassigned' } as const;

const MAX_SITE_NAME_LENGTH = 60;

/** Validates a new name. For a rename, `otherSites` omits the site being renamed. */
export function parseSiteName(text: string, otherSites: Site[]): Validation<string> {
  const name = parseName(text, 'Site name', MAX_SITE_NAME_LENGTH);
  if (!name.isValid) return name;

  const nameKey = getComparisonKey(name.value);
  if (nameKey === getComparisonKey(UNASSIGNED_SITE.name)) {
    return rejectValue(`“${UNASSIGNED_SITE.name}” is reserved for draws without a site.`);
  }
  const duplicateSite = otherSites.find((site) => getComparisonKey(site.name) === nameKey);
  return duplicateSite ? rejectValue(`A site named “${duplicateSite.name}” already exists.`) : name;
}

function getSearchKey(text: string): string {
  return removeAccents(getComparisonKey(text));
}

/** Keeps the items whose site name contains `query`, ignoring case, accents and quote style. */
export function filterBySiteName<Item>(
  items: Item[],
  query: string,
  getSiteName: (item: Item) => string,
): Item[] {
  const queryKey = getSearchKey(query);
  if (queryKey === '') return items;
  return items.filter((item) => getSearchKey(getSiteName(item)).includes(queryKey));
}
