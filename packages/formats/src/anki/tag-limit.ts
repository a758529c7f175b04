import { MAX_FIELD_TAGS } from '../limits';
import { Refused } from '../outcome';

/** Throws if `tagStart` occurs more than `MAX_FIELD_TAGS` times in `field`. */
export function checkTagCount(field: string, tagStart: string): void {
  if (field.length <= MAX_FIELD_TAGS) return;
  const tagCount = field.split(tagStart, MAX_FIELD_TAGS + 2).length - 1;
  if (tagCount > MAX_FIELD_TAGS) throw new Refused('unpacks-too-big');
}
