import type { CardContent, CardMode, CardProblem } from '@earnstile/core';

/** A table's column, a JSON key or an Anki field. */
export interface Column {
  /** Null in a file with no header. */
  name: string | null;
  /** The start of its first value. */
  sample: string;
}

/** Positions in `ImportSource.columns`. */
export interface ColumnChoice {
  prompt: number;
  answer: number;
}

export interface Subdeck {
  /** The whole path, such as `Biology::Cells`. Unique in its source. */
  name: string;
  cardCount: number;
}

/** With `auto` a short answer is typed and a long one is chosen. */
export type AskAs = 'auto' | 'typed' | 'choice';

export interface DraftOptions {
  /** Null leaves it to the source: in an Anki package, to its templates. */
  columns: ColumnChoice | null;
  /** Like `ask`, this changes plain pairs only. */
  swap: boolean;
  ask: AskAs;
  /** The names of the subdecks to take, or null for all. */
  subdecks: readonly string[] | null;
  /**
   * Prompts, in the learner's language, for a picture or a match card that has
   * none ("What is this?"). Without them such a card is flagged.
   */
  stockPrompts?: { picture: string; match: string };
}

export type ReaderProblem =
  /** The text ends in the middle of this card. */
  | 'cut-off'
  /** An Anki card that hides part of a picture, which no mode can ask. */
  | 'image-occlusion'
  /** An Anki cloze card whose number is no longer in its note. */
  | 'gap-gone';

/** Keeps a draft from being saved until it is fixed or removed. */
export type DraftProblem = CardProblem | ReaderProblem;

/** Worth telling the learner, but no bar to saving. */
export type DraftNotice = 'picture-left-out' | 'sound-left-out';

export interface Draft {
  /** Unique in its source, and the same under any options. */
  key: string;
  /** From 1: the line of a text, or the place in a JSON list or a package. */
  row: number;
  card: CardContent;
  problems: readonly DraftProblem[];
  notices: readonly DraftNotice[];
}

/** A title, a header or a remark: read, and found not to be a card. */
export interface SetAsideLine {
  row: number;
  text: string;
}

/** A card as its file has it, which may leave the mode open. */
export type FoundCard = Omit<CardContent, 'mode'> & { mode?: CardMode };

export interface Entry {
  row: number;
  card: FoundCard;
  problem?: ReaderProblem;
  notices?: readonly DraftNotice[];
}

/** What was read, before the learner's options. Held in memory only. */
export interface ImportSource {
  /** From the content, else from the file's name, else empty. */
  title: string;
  /** Known only for a deck that Earnstile shared. */
  language?: string;
  /** Empty where there is nothing to choose. */
  columns: readonly Column[];
  /** Empty unless there are at least two. */
  subdecks: readonly Subdeck[];
  defaults: DraftOptions;
  /**
   * By the new, unique file names that drafts have as `imageUri`. Store those
   * that the saved cards name.
   */
  pictures: ReadonlyMap<string, Uint8Array>;
  setAside: readonly SetAsideLine[];
  /** For `draftCards`. A record can give no card, or several. */
  records: {
    count: number;
    reader(options: DraftOptions): (index: number) => readonly Entry[];
  };
}
