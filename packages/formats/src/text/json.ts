import { MAX_CARDS } from '../limits';
import { Refused } from '../outcome';
import { isHeader, roleOf } from '../table/roles';
import { NamedTable, type Table } from '../table/table';
import type { Pacer } from '../work';
import { jsonSpans, parseSpan } from './json-spans';
import { isObject, isScalar, itemValues, type JsonObject } from './json-values';
import { countLineBreaks } from './lines';

interface Item {
  value: unknown;
  /** How many brackets are open around it. */
  depth: number;
  subdeck?: string;
}

/** A map of more keys than this is a word list, whatever words it has. */
const MAX_CARD_KEYS = 12;
const CARD_LIST = /^(?:(?:flash)?cards|notes|items|data)$/i;

function titleOf(value: unknown): string | undefined {
  if (!isObject(value) || listsIn(value).length === 0) return undefined;
  return [
    value.title,
    value.name,
    value.deckName,
    value.deck,
    value.topic,
  ].find((title) => typeof title === 'string');
}

function isCard(value: JsonObject): boolean {
  const keys = Object.keys(value);
  return keys.some((key) => isScalar(value[key]) && roleOf(key) === 'prompt');
}

function holdsCards(key: string, value: unknown): boolean {
  if (isObject(value)) return CARD_LIST.test(key) || listsIn(value).length > 0;
  if (!Array.isArray(value)) return false;
  return value.length === 0 ? CARD_LIST.test(key) : !value.every(isScalar);
}

/** The members of a wrapper that hold its cards. A card's own lists do not. */
function listsIn(value: JsonObject): [string, unknown][] {
  const lists = Object.entries(value).filter(([key, inner]) =>
    holdsCards(key, inner)
  );
  const cards = lists.filter(([key]) => /cards$/i.test(key));
  if (cards.length > 0 || lists.length === 0 || isCard(value)) return cards;
  const named = lists.filter(([key]) => CARD_LIST.test(key));
  return named.length > 0
    ? lists.filter(([key]) => CARD_LIST.test(key) || key === 'children')
    : lists.filter(([key]) => roleOf(key) !== 'pairs');
}

/** Finds the cards in a list, a wrapper around lists, or a map of pairs. */
function collect(item: Item, found: Item[], inList = false): void {
  const { value } = item;
  const depth = item.depth + 1;
  const lists = isObject(value) ? listsIn(value) : [];

  if (lists.length > 0) {
    for (const [key, list] of lists) {
      const name = titleOf(value) ?? (lists.length > 1 ? key : item.subdeck);
      collect({ value: list, depth, subdeck: name }, found);
    }
  } else if (Array.isArray(value) && (!inList || value.some(isObject))) {
    for (const inner of value) {
      collect({ value: inner, depth, subdeck: item.subdeck }, found, true);
    }
  } else if (isObject(value) && !inList && !isOneCard(value)) {
    for (const [key, inner] of Object.entries(value)) {
      const card = !isObject(inner)
        ? [key, inner]
        : { ...(isCard(inner) ? {} : { prompt: key }), ...inner };
      // A pair has no bracket of its own to show that it is whole.
      const around = isScalar(inner) ? item.depth : depth;
      collect({ ...item, value: card, depth: around }, found, true);
    }
  } else if (found.push(item) > MAX_CARDS + 1) {
    throw new Refused('too-many-cards');
  }
}

function isOneCard(value: JsonObject): boolean {
  const keys = Object.keys(value);
  if (keys.length > MAX_CARD_KEYS) return false;
  const known = keys.filter((key) => roleOf(key)).length;
  return (
    (isHeader(keys) && known * 2 >= keys.length) ||
    (known === keys.length && isCard(value))
  );
}

/** A list of lists may open with a header, as a sheet does. */
function withHeaderApplied(items: Item[]): Item[] {
  const first = items[0]?.value;
  if (!Array.isArray(first) || !isHeader(first.map(String))) return items;
  return items.slice(1).map((item) => {
    const cells: unknown[] = [item.value].flat();
    const named = first.map((name, at) => [String(name), cells[at]]);
    return { ...item, value: Object.fromEntries(named) };
  });
}

/** Every JSON value in a text, as one table. The rest is set aside. */
export async function readJson(text: string, pacer: Pacer): Promise<Table> {
  const table = new NamedTable();
  let line = 1;
  let at = 0;
  const skipTo = (end: number): void => {
    const prose = text.slice(at, end).split('\n');
    prose.forEach((words, n) =>
      table.skip(line + n, words.replace(/^[,;.]/, ''))
    );
    line += prose.length - 1;
  };

  for (const span of jsonSpans(text)) {
    skipTo(span.start);
    await pacer.reach();
    const value = parseSpan(text, span);
    await pacer.reach();
    const found: Item[] = [];
    collect({ value, depth: 0 }, found);
    const items = withHeaderApplied(found);
    table.title = titleOf(value) ?? table.title;

    await pacer.each(items, span.end / text.length, (item, index) => {
      table.add(itemValues(item.value), {
        line: table.rows.length + 1,
        subdeck: item.subdeck,
        cutOff: index === items.length - 1 && span.open > item.depth,
      });
    });
    line += countLineBreaks(text.slice(span.start, span.end));
    at = span.end;
  }
  skipTo(text.length);
  return table;
}
