/** The columns that open every exported CSV, by which one is known again. */
export const EXPORT_COLUMNS = [
  { name: 'prompt', field: 'prompt' },
  { name: 'answer', field: 'answer' },
  { name: 'mode', field: 'mode' },
  { name: 'hint', field: 'hint' },
  { name: 'explanation', field: 'explanation' },
  { name: 'picture', field: 'imageUri' },
  { name: 'spoken', field: 'audioText' },
] as const;
