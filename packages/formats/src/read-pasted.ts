import type { ImportSource } from './drafts/types';
import type { Outcome } from './outcome';
import { readText } from './text/read-text';
import { attempt, type Work } from './work';

/** One pair a line, as people type them or paste them from a spreadsheet. */
export function readWordList(
  text: string,
  work: Work = {}
): Promise<Outcome<{ source: ImportSource }>> {
  return attempt(work, async () => ({ source: readText(text) }));
}

/** JSON, a Markdown table or Q:/A:, with any prose around it. */
export function readChatbotReply(
  text: string,
  work: Work = {}
): Promise<Outcome<{ source: ImportSource }>> {
  return attempt(work, async () => ({ source: readText(text) }));
}
