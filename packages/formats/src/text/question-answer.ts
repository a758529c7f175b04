import type { Role } from '../table/roles';
import { NamedTable, type Table } from '../table/table';
import type { Pacer } from '../work';
import { INLINE_ANSWER, labelReader, type Label } from './labels';
import { FENCE, withoutMarkdown } from './lines';

const OPTION = /^\s{0,8}(?:[-*] )?(\(?([a-h])[.):] .*)/i;
/** Between cards: a rule, a heading, or a count such as "Card 2" or "3.". */
const DIVIDER =
  /^(?:[-=*_]{3,}$|#{1,6} |\*\*[^*]+\*\*$|\d+[.)]$|(?:flash)?card \d+:?$)/i;
const SENTENCE_END = /[.!?。！？]["')”]?$/;
const LEFT_HANGING = /(?:[,(]|\S (?:the|an|and|because))$/;

interface OpenCard {
  line: number;
  parts: Map<Role, string>;
  options: string[];
}

/** Takes a text line by line, and adds each card to its table. */
class CardCollector {
  readonly table = new NamedTable();
  private readonly readLabel = labelReader();
  private readonly answers: string[] = [];
  private card: OpenCard | undefined;
  private part: Role | undefined;
  private inCode = false;

  constructor(private readonly lines: readonly string[]) {}

  take(line: string, index: number): void {
    const label = this.readLabel(line);
    if (label?.role === 'prompt') this.open(label, index);
    else if (this.takeOption(line, index)) this.part = 'prompt';
    else if (label && (label.role === 'answer' || this.card)) {
      this.startPart(label, index);
    } else if (this.part && !this.endsPart(line, index)) this.append(line);
    else {
      this.part = undefined;
      this.table.skip(index + 1, line);
    }
  }

  /** `stopsDead` is whether the text ends on the open card's last word. */
  close(stopsDead = false): void {
    if (!this.card) return;
    const { line, parts, options } = this.card;
    const answer = parts.get('answer')?.trim() ?? '';
    const values = [
      ['prompt', ''],
      ['answer', ''],
      ...parts,
      ...options.map((option, at) => [`option ${at + 1}`, option]),
    ].map(
      ([name = '', text = '']) => [name, withoutMarkdown(text.trim())] as const
    );
    this.table.add(values, {
      line,
      cutOff: stopsDead && this.breaksOff(answer),
    });
    this.answers.push(answer);
    this.card = undefined;
  }

  private breaksOff(answer: string): boolean {
    const othersAreSentences =
      this.answers.length > 1 &&
      this.answers.every((other) => SENTENCE_END.test(other));
    return (
      LEFT_HANGING.test(answer) ||
      (othersAreSentences && !SENTENCE_END.test(answer))
    );
  }

  private open({ text }: Pick<Label, 'text'>, index: number): void {
    this.close();
    this.card = { line: index + 1, parts: new Map(), options: [] };
    this.inCode = false;
    this.part = 'prompt';
    const inline = INLINE_ANSWER.exec(text);
    if (!inline || this.readLabel(this.after(index))?.role === 'answer') {
      return this.append(text);
    }
    this.append(text.slice(0, inline.index));
    this.part = 'answer';
    this.append(text.slice(inline.index + inline[0].length));
  }

  /** An answer with no question of its own becomes a flagged card. */
  private startPart(label: Label, index: number): void {
    const isRepeat = this.card?.parts.has(label.role);
    const standsApart = this.lines[index - 1]?.trim() === '';
    if (!this.card || (isRepeat && standsApart && label.role === 'answer')) {
      this.open({ text: '' }, index);
    }
    this.part = label.role;
    this.append(label.text);
  }

  /** `A:` is an option, not the answer, when `B:` comes next. */
  private takeOption(line: string, index: number): boolean {
    const [, option, letter] = OPTION.exec(line) ?? [];
    if (!option || !this.card || this.card.parts.has('answer')) return false;
    const { options } = this.card;
    const fits =
      letter?.toLowerCase() === 'abcdefgh'[options.length] &&
      (options.length > 0 ||
        OPTION.exec(this.after(index))?.[2]?.toLowerCase() === 'b');
    if (fits) options.push(option);
    return fits;
  }

  /** A fence is either code within the card, or the end of a fenced list. */
  private endsPart(line: string, index: number): boolean {
    const isBeforeCard = (): boolean => {
      const next = this.after(index);
      return (
        !next || DIVIDER.test(next) || this.readLabel(next)?.role === 'prompt'
      );
    };
    if (FENCE.test(line)) {
      if (!this.inCode && isBeforeCard()) return true;
      this.inCode = !this.inCode;
      return false;
    }
    if (this.inCode || !DIVIDER.test(line.trim())) return false;
    const hasText = this.part && this.card?.parts.get(this.part)?.trim();
    return Boolean(hasText) && isBeforeCard();
  }

  private after(index: number): string {
    return this.lines[index + 1]?.trim() || this.lines[index + 2]?.trim() || '';
  }

  private append(text: string): void {
    if (!this.card || !this.part) return;
    const { parts } = this.card;
    parts.set(this.part, `${parts.get(this.part) ?? ''}\n${text}`);
  }
}

/**
 * Where a chatbot's closing words begin: at the first empty line or closing
 * fence after the last part has its text.
 */
function signOffStart(lines: readonly string[], isFenced: boolean): number {
  const readLabel = labelReader();
  const last = lines.findLastIndex((line) => readLabel(line));
  let expectsMore = /(?:^|:)$/.test(readLabel(lines[last] ?? '')?.text ?? '');
  for (let at = last + 1; at < lines.length; at += 1) {
    const line = lines[at]?.trim() ?? '';
    if (isFenced ? FENCE.test(line) : !line && !expectsMore) return at;
    if (line) expectsMore = line.endsWith(':');
  }
  return lines.length;
}

/** Cards written as `Q:` and `A:`. A part runs on until the next label. */
export async function readQuestionsAndAnswers(
  text: string,
  { intro, isReply }: { intro: string; isReply: boolean },
  pacer: Pacer
): Promise<Table> {
  const lines = text.split('\n');
  const isFenced = intro.split('\n').some((line) => FENCE.test(line));
  const isChat = isReply || isFenced || /[:!.：]\s*$/m.test(intro);
  const end = isChat ? signOffStart(lines, isFenced) : lines.length;

  const collector = new CardCollector(lines);
  await pacer.each(lines, 1, (line, index) => {
    if (index < end) collector.take(line, index);
    else collector.table.skip(index + 1, line);
  });
  const hasSignOff = lines.slice(end).some((line) => line.trim() !== '');
  collector.close(isChat && !hasSignOff);
  const last = collector.table.rows.at(-1);
  if (last && isFenced && !hasSignOff) last.cutOff = true;
  return collector.table;
}
