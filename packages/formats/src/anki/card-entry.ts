import type { DraftNotice, Entry, FoundCard } from '../drafts/types';
import type { PictureSet } from '../pictures';
import { clozeCard } from './cloze';
import type { AnkiCard } from './collection';
import { readSide, type Side } from './html';
import { render, type Template } from './template';

const OCCLUSION = '::image-occlusion:';
const NO_TEMPLATE: Template = { front: [], back: [], asked: [] };

export function noticesFor(
  sides: readonly Side[],
  picturesKept = 0
): DraftNotice[] {
  const notices: DraftNotice[] = [];
  const pictures = sides.reduce((sum, side) => sum + side.pictures.length, 0);
  if (pictures > picturesKept) notices.push('picture-left-out');
  if (sides.some((side) => side.hasSound)) notices.push('sound-left-out');
  return notices;
}

const hasMedia = (side: Side): boolean =>
  side.hasSound || side.pictures.length > 0;

const pictureOn = (side: Side, pictures: PictureSet): string | undefined =>
  side.pictures.map(pictures.nameFor).find(Boolean);

/**
 * A picture is shown with the prompt, so one beside the answer would give it
 * away and is left out. If it is the whole answer, the card is asked from it.
 */
export function pairEntry(
  row: number,
  front: Side,
  back: Side,
  pictures: PictureSet
): Entry {
  if (!hasMedia(front) && !hasMedia(back)) {
    return { row, card: { prompt: front.text, answer: back.text } };
  }
  const isReversed = !back.text && front.text && pictureOn(back, pictures);
  const [asked, answered] = isReversed ? [back, front] : [front, back];
  const card: FoundCard = { prompt: asked.text, answer: answered.text };
  const imageUri = pictureOn(asked, pictures);
  if (imageUri) Object.assign(card, { mode: 'picture', imageUri });
  return { row, card, notices: noticesFor([front, back], imageUri ? 1 : 0) };
}

function clozeEntry(
  row: number,
  { model, values, ord }: AnkiCard,
  pictures: PictureSet
): Entry {
  const template = model.templates[0] ?? NO_TEMPLATE;
  const text = readSide(values[template.cloze ?? 0] ?? '');
  if (text.text.includes(OCCLUSION)) {
    const seen = values.map((value) =>
      value.includes(OCCLUSION) ? '' : value
    );
    const front = readSide(render(template.front, seen));
    const { card } = pairEntry(row, front, readSide(''), pictures);
    return { row, card, problem: 'image-occlusion' };
  }

  const extra = readSide(render(template.back, values));
  const { card, hasGap } = clozeCard(text.text, ord + 1, extra.text);
  const imageUri = pictureOn(text, pictures);
  if (imageUri) Object.assign(card, { mode: 'picture', imageUri });
  return {
    row,
    card,
    problem: hasGap ? undefined : 'gap-gone',
    notices: noticesFor([text, extra], imageUri ? 1 : 0),
  };
}

/** A card as its template asks it. */
export function templateEntry(
  row: number,
  card: AnkiCard,
  pictures: PictureSet
): Entry {
  const { model, values, ord } = card;
  if (model.isCloze) return clozeEntry(row, card, pictures);

  const { front, back, typed, hint } = model.templates[ord] ?? NO_TEMPLATE;
  const shown = readSide(render(back, values));
  const answer = typed === undefined ? shown : readSide(values[typed] ?? '');
  const entry = pairEntry(
    row,
    readSide(render(front, values)),
    answer,
    pictures
  );
  if (answer !== shown && shown.text) entry.card.explanation = shown.text;
  const clue = hint === undefined ? '' : readSide(values[hint] ?? '').text;
  if (clue && clue !== entry.card.answer) entry.card.hint = clue;
  return entry;
}
