export type { Outcome, ReadRefusal } from '../outcome';
export type { Work } from '../work';
export { finishCard } from './choose-mode';
export { draftCards, editDraft } from './draft-cards';
export { findDuplicates, type Duplicate } from './duplicates';
export { sourceFromCards } from './source';
export type {
  AskAs,
  ColumnChoice,
  Draft,
  DraftOptions,
  ImportSource,
  SetAsideLine,
} from './types';
