import type { CardContent } from '../model/card';
import { acceptedForms, alternativesOf } from './accepted-forms';
import { foldText } from './fold-text';

interface Mark {
  right: boolean;
  /** The right spelling, where an accent was left off and forgiven. */
  spelling?: string;
}

/** A Latin letter with its accents, or any other single character. */
const LETTER = /[a-z][\u0300-\u036F]*|[^]/g;

/** Latin letters whose stroke or ligature Unicode does not take apart. */
const PLAIN_LETTERS: Record<string, string> = {
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  ß: 'ss',
  œ: 'oe',
  æ: 'ae',
};

/** Arabic, Persian, Devanagari, Bengali and Thai keyboards type their own digits. */
const ZEROS = [0x660, 0x6f0, 0x966, 0x9e6, 0xe50];

function withPlainDigits(text: string): string {
  return text.replace(/[^\0-\u065F]/g, (character) => {
    const code = character.charCodeAt(0);
    const zero = ZEROS.find((each) => code >= each && code <= each + 9);
    return zero ? String(code - zero) : character;
  });
}

/** Whether `typed` is `wanted` with accents left off: none added, none changed. */
function lacksOnlyAccents(wanted: string, typed: string): boolean {
  let rest = typed.normalize('NFD');
  const take = (text: string | undefined): boolean => {
    if (text === undefined || !rest.startsWith(text)) return false;
    rest = rest.slice(text.length);
    return true;
  };
  for (const letter of wanted.normalize('NFD').match(LETTER) ?? []) {
    const base = letter.charAt(0);
    if (!take(base) && !take(PLAIN_LETTERS[base])) return false;
    for (const accent of letter.slice(1)) take(accent);
  }
  return rest === '';
}

/**
 * Marks a typed or gap answer. `deckAnswers` are the deck's other answers: a
 * missing accent is not forgiven where it spells one of those.
 */
export function markTyped(
  answer: string,
  typed: string,
  deckAnswers: readonly string[] = []
): Mark {
  const given = foldText(typed);
  const forms = acceptedForms(answer);
  const accepted = new Set(forms.map(foldText));
  if (given === '') return { right: false };
  if (accepted.has(given) || accepted.has(withPlainDigits(given)))
    return { right: true };

  const parts = alternativesOf(typed);
  if (parts.length > 1 && parts.every((part) => accepted.has(foldText(part)))) {
    return { right: true };
  }

  const spelling = forms.find((form) =>
    lacksOnlyAccents(foldText(form), given)
  );
  const [word = ''] = given.split(' ');
  // The first test is only there to spare a large deck the second.
  const isGiven = (other: string): boolean =>
    foldText(other).includes(word) &&
    acceptedForms(other).some((form) => foldText(form) === given);
  return spelling && !deckAnswers.some(isGiven)
    ? { right: true, spelling }
    : { right: false };
}

/** Marks `typed` against `card` and any card of `deck` that looks identical. */
export function markTypedCard(
  card: CardContent,
  typed: string,
  deck: readonly CardContent[]
): Mark {
  const deckAnswers = deck.map(({ answer }) => answer);
  const identicalCards = deck.filter(
    ({ mode, prompt, hint, imageUri }) =>
      mode === card.mode &&
      prompt === card.prompt &&
      hint === card.hint &&
      imageUri === card.imageUri
  );
  const marks = [...new Set([card, ...identicalCards])].map(({ answer }) =>
    markTyped(answer, typed, deckAnswers)
  );
  return marks.find((mark) => mark.right) ?? { right: false };
}
