import { roleOf } from '../table/roles';

export type JsonObject = Record<string, unknown>;
type Value = readonly [name: string, value: string];

export const isObject = (value: unknown): value is JsonObject =>
  typeof value === 'object' && value !== null && !Array.isArray(value);

export const isScalar = (value: unknown): boolean =>
  typeof value !== 'object' || value === null;

/** A list becomes alternatives, any of which marking accepts. */
function textOf(value: unknown): string {
  if (Array.isArray(value)) return value.map(textOf).join('; ');
  if (!isObject(value)) return String(value ?? '');
  return textOf(value.text ?? value.value ?? Object.values(value)[0]);
}

function pairValues(pairs: object): Value[] {
  const list: unknown[] = Array.isArray(pairs) ? pairs : Object.entries(pairs);
  if (list.every(isScalar)) return [['pairs', list.join('\n')]];
  return list.flatMap((pair, at): Value[] => {
    const entries = Object.entries(pair ?? {});
    const [left, right] =
      isObject(pair) && 'left' in pair
        ? [pair.left, pair.right]
        : entries.length === 1
          ? entries.flat()
          : entries.map(([, half]) => half);
    return [
      [`left ${at + 1}`, textOf(left)],
      [`right ${at + 1}`, textOf(right)],
    ];
  });
}

function optionValues(name: string, options: unknown[]): Value[] {
  const right = options.find(
    (option) =>
      isObject(option) &&
      (option.correct ?? option.isCorrect ?? option.is_correct) === true
  );
  // With a second column, a lone option is not taken for a list in one cell.
  const values = Array.from(
    { length: Math.max(options.length, 2) },
    (_, at): Value => [`${name} ${at + 1}`, textOf(options[at])]
  );
  return right ? [...values, ['answer', textOf(right)]] : values;
}

function fieldValues(name: string, value: unknown, item: JsonObject): Value[] {
  if (typeof value !== 'object' || value === null) {
    return [[name, textOf(value)]];
  }
  const role = roleOf(name);
  const inner = Object.values(value);
  if (role === 'pairs') return pairValues(value);
  if (role === 'choice' || role === 'distractor') {
    return optionValues(role, inner);
  }
  // "answers" are options where something says which of them is right.
  const saysWhich =
    inner.some(isObject) ||
    Object.keys(item).some((key) => /correct/i.test(key));
  if (name === 'answers' && saysWhich) return optionValues('choice', inner);
  return name === 'fields' ? itemValues(value) : [[name, textOf(value)]];
}

const SIDES = ['prompt', 'answer'];

/** One item of a JSON deck as a table's row. */
export function itemValues(item: unknown): Value[] {
  if (!isObject(item)) {
    const cells: unknown[] = Array.isArray(item) ? item : [item];
    return cells.map((cell, at) => [SIDES[at] ?? `${at + 1}`, textOf(cell)]);
  }
  const entries = Object.entries(item);
  const [only] = entries;
  const isPair =
    only &&
    entries.length === 1 &&
    !('fields' in item) &&
    !isObject(only[1]) &&
    !roleOf(only[0]);
  return isPair
    ? itemValues(only)
    : entries.flatMap(([name, value]) => fieldValues(name, value, item));
}
