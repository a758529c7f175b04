import { diffChars } from 'diff/lib/diff/character.js';

interface AnswerPiece {
  text: string;
  /** The learner did not type this part. */
  differs: boolean;
}

/** Sharing less than this with the answer, what was typed is another word. */
const LEAST_SHARED = 0.5;
const MOST_EDITS = 60;

/** The right answer in pieces, marking where a near miss differs from it. */
export function showDifference(answer: string, typed: string): AnswerPiece[] {
  const given = typed.trim().normalize();
  const changes =
    diffChars(given, answer.normalize(), {
      ignoreCase: true,
      maxEditLength: MOST_EDITS,
    }) ?? [];
  const pieces = changes
    .filter((change) => !change.removed)
    .map((change) => ({ text: change.value, differs: change.added }));
  const shared = pieces.reduce(
    (sum, piece) => sum + (piece.differs ? 0 : piece.text.length),
    0
  );
  return shared > given.length * LEAST_SHARED
    ? pieces
    : [{ text: answer, differs: false }];
}
