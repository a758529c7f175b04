import { TextDecoder } from '@exodus/bytes/encoding-lite.js';

// ensure-string uses the global decoder. The phone's knows only UTF-8, and
// Node 20's loses the quotes and the euro sign of Windows-1252.
globalThis.TextDecoder = TextDecoder;

export { ensureString as decode } from 'ensure-string';
