import { BUNDLED_PICTURE } from '@earnstile/core';
import type { AuthoredCard } from '../../src/authored/to-cards';

type ChoiceFields = Pick<
  AuthoredCard,
  'mode' | 'answer' | 'wrong' | 'imageUri'
>;

/** What makes a card one that is answered by choosing. */
export function choice(
  options: { answer: string; wrong: readonly string[]; picture?: string },
  write: (option: string) => string
): ChoiceFields {
  const { answer, wrong, picture } = options;
  return {
    mode: picture ? 'picture' : 'choice',
    answer: write(answer),
    wrong: wrong.map(write),
    imageUri: picture && BUNDLED_PICTURE + picture,
  };
}
