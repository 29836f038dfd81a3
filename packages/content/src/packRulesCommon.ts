// The app bundles this file, and Metro would include all of es-toolkit for a root import.
import { countBy } from 'es-toolkit/array/countBy';

export interface PackFault {
  itemId: string;
  field: string;
  message: string;
}

export function findDuplicateIdFaults(items: { id: string }[]): PackFault[] {
  return Object.entries(countBy(items, (item) => item.id))
    .filter(([, count]) => count > 1)
    .map(([id, count]) => ({
      itemId: id,
      field: 'id',
      message: `Duplicate id "${id}" is used ${count} times`,
    }));
}

/** Reports each item whose `field` is set to a value outside `knownIds`. */
export function findReferenceFaults<Item extends { id: string }>(
  items: Item[],
  field: keyof Item & string,
  knownIds: Item[typeof field][],
): PackFault[] {
  return items
    .filter((item) => item[field] !== undefined && !knownIds.includes(item[field]))
    .map((item) => ({ itemId: item.id, field, message: `Unknown ${field} "${item[field]}"` }));
}
