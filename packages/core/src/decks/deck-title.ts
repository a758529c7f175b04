import { z } from 'zod';

export const MAX_TITLE_LENGTH = 100;

export const deckTitleSchema = z.string().trim().min(1).max(MAX_TITLE_LENGTH);
