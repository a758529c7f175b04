import { keep } from '../stand-ins/keep';

/** The sizes themselves are in desk.css. */
export const deviceSize = keep<{ size: 'small' | 'phone' | 'tablet' }>(
  'device',
  { size: 'phone' }
);
