import { MAX_FILE_BYTES } from '../limits';
import { Refused } from '../outcome';

interface Slot {
  field: number;
  filters: string[];
}
interface Section {
  field: number;
  whenFilled: boolean;
  nodes: TemplateNode[];
}
export type TemplateNode = string | Slot | Section;

/** A card template, cut down to what a prompt and an answer need. */
export interface Template {
  front: TemplateNode[];
  back: TemplateNode[];
  /** The fields that the front shows. */
  asked: number[];
  /** The fields that the front names with these filters. */
  cloze?: number;
  typed?: number;
  hint?: number;
}

const TAG = /\{\{([^{}]*)\}\}/;
const ANSWER_RULE = /<hr\s[^<>]*id\s*=\s*["']?answer\b[^<>]*>/i;
const CODE = /<(script|style)\b[^]*?(?:<\/\1\s*>|$)|<!--[^]*?(?:-->|$)/gi;
const NOT_CONTENT = /\s|&nbsp;|<\/?(?:br|div) ?\/?>/gi;
const FURIGANA = / ?([^ >[\]]{1,40})\[(?!sound:)([^[\]]+)\]/g;
const READINGS = new Map([
  ['kanji', '$1'],
  ['kana', '$2'],
  ['furigana', '$1($2)'],
]);

/**
 * Keeps the slots that `keep` accepts. Names that are no field, such as
 * `FrontSide`, `Tags` and `Deck`, show nothing.
 */
function parse(
  source: string,
  fields: readonly string[],
  keep: (slot: Slot) => boolean
): TemplateNode[] {
  const root: TemplateNode[] = [];
  const open: TemplateNode[][] = [];
  const tokens = source.replace(CODE, '').trim().split(TAG);
  tokens.forEach((token, index) => {
    const nodes = open.at(-1) ?? root;
    const tag = token.trim();
    if (index % 2 === 0) {
      if (token) nodes.push(token.replace(/\s+/g, ' '));
    } else if (tag[0] === '/') open.pop();
    else if (tag[0] === '#' || tag[0] === '^') {
      const field = fields.indexOf(tag.slice(1).trim());
      const section: Section = { field, whenFilled: tag[0] === '#', nodes: [] };
      nodes.push(section);
      open.push(section.nodes);
    } else {
      const filters = tag.split(':').map((part) => part.trim());
      const slot = { field: fields.indexOf(filters.pop() ?? ''), filters };
      const isSpoken = filters.some((filter) => filter.startsWith('tts'));
      if (slot.field >= 0 && !isSpoken && keep(slot)) nodes.push(slot);
    }
  });
  return root;
}

/** A field as it appears: `kana:Reading` is not `kanji:Reading`. */
const appearance = ({ field, filters }: Slot): string =>
  `${field}${filters.filter((filter) => READINGS.has(filter)).join()}`;

export function compileTemplate(
  front: string,
  back: string,
  fields: readonly string[]
): Template {
  const template: Template = { front: [], back: [], asked: [] };
  const shown = new Set<string>();
  template.front = parse(front, fields, (slot) => {
    if (slot.filters.includes('type')) template.typed ??= slot.field;
    else if (slot.filters.includes('hint')) template.hint ??= slot.field;
    else {
      if (slot.filters.includes('cloze')) template.cloze ??= slot.field;
      template.asked.push(slot.field);
      shown.add(appearance(slot));
      return true;
    }
    return false;
  });
  template.back = parse(
    back
      .split(ANSWER_RULE)
      .slice(ANSWER_RULE.test(back) ? 1 : 0)
      .join('<br>'),
    fields,
    (slot) => !shown.has(appearance(slot)) && slot.field !== template.typed
  );
  return template;
}

export function render(
  nodes: readonly TemplateNode[],
  values: readonly string[]
): string {
  let html = '';
  for (const node of nodes) {
    if (typeof node === 'string') {
      html += node;
      continue;
    }
    const value = values[node.field] ?? '';
    if ('nodes' in node) {
      const isFilled = value.replace(NOT_CONTENT, '') !== '';
      if (isFilled === node.whenFilled) html += render(node.nodes, values);
    } else {
      const reading = READINGS.get(node.filters.at(-1) ?? '');
      html += reading ? value.replace(FURIGANA, reading) : value;
    }
    if (html.length > MAX_FILE_BYTES) throw new Refused('unpacks-too-big');
  }
  return html;
}
