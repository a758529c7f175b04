export { ensureString as decode } from 'ensure-string';
