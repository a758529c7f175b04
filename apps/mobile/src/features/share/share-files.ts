import type { SharedDeck } from '@earnstile/formats/export';
import type { Services } from '../../services';
import type { ShareOutcome } from './use-share';

export async function shareDeckFile(
  { sharing, pictures }: Services,
  deck: SharedDeck
): Promise<ShareOutcome> {
  const { writeDeckFile } = await import('@earnstile/formats/export');
  const outcome = await writeDeckFile(deck, (name) => pictures.read(name));
  if (!outcome.ok) return { failure: outcome.reason };
  return sharing.shareFile(outcome.file);
}

export async function shareCsvFile(
  { sharing }: Services,
  deck: SharedDeck
): Promise<ShareOutcome> {
  const { writeCsv } = await import('@earnstile/formats/export');
  return sharing.shareFile(writeCsv(deck));
}
