export { openPdf } from '@earnstile/formats/pdf';
