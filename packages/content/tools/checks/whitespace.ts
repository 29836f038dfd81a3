import { pickTextFields } from '../../src';
import { listTranslatableItems, type Content } from '../content';
import type { Fault } from '../faults';

/** Publishing trims English text, which would change its hash and disable its translations. */
export function checkWhitespace(content: Content): Fault[] {
  return listTranslatableItems(content).flatMap((item) =>
    Object.entries(pickTextFields(item))
      .filter(([, value]) => [value].flat().some((text) => text !== text.trim()))
      .map(([field]) => ({
        itemId: item.id,
        field,
        message: 'Text starts or ends with whitespace',
      })),
  );
}
