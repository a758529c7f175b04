import { sampleOf } from './drafts/source';
import type { ImportSource } from './drafts/types';
import { MAX_FILE_BYTES } from './limits';
import { Refused, type Outcome } from './outcome';
import { readText } from './text/read-text';
import type { Origin } from './text/rows';
import { attempt, type Work } from './work';

type Read = Promise<Outcome<{ source: ImportSource }>>;

function readPasted(text: string, origin: Origin, work: Work): Read {
  return attempt(work, async (pacer) => {
    if (text.length > MAX_FILE_BYTES) throw new Refused('too-big');
    const source = await readText(text, origin, pacer);
    return { source: { ...source, title: sampleOf(source.title) } };
  });
}

/** One pair a line, as people type them or paste them from a spreadsheet. */
export function readWordList(text: string, work: Work = {}): Read {
  return readPasted(text, 'word-list', work);
}

/** JSON, a Markdown table or Q:/A:, with any prose around it. */
export function readChatbotReply(text: string, work: Work = {}): Read {
  return readPasted(text, 'reply', work);
}
