export { openPdf } from '@earnstile/formats/pdf';

const clone = globalThis.structuredClone;

/**
 * PDF.js passes each of its messages through `structuredClone`. Expo's polyfill
 * throws on its null options, and would copy a transferred file byte by byte
 * into an array of numbers. The sender gives up what it transfers, so that
 * needs no copy.
 */
globalThis.structuredClone = (value, options) =>
  options?.transfer?.length ? value : clone(value);
