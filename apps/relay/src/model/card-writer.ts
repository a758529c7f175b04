import { createOpenAICompatible } from '@ai-sdk/openai-compatible';
import type { CardsReply } from '@earnstile/relay-client';
import {
  extractJsonMiddleware,
  extractReasoningMiddleware,
  generateText,
  jsonSchema,
  Output,
  wrapLanguageModel,
  zodSchema,
  type LanguageModel,
} from 'ai';
import { RelayError } from '../relay-error';
import type { Settings } from '../settings';
import { askedSchema, readModelCards } from './model-cards';
import { badEnding, modelFailure } from './model-failure';
import { INSTRUCTIONS, orderMessage, type CardOrder } from './prompt';

/** Makes one model call. It rejects only with a `RelayError`. */
type CardWriter = (
  order: CardOrder,
  clientGone: AbortSignal
) => Promise<CardsReply>;

/** A fence starts a line, which it cannot do inside a JSON string. */
const FENCED = /^```(?:json)?(.*)```/ims;

function connect(settings: Settings): LanguageModel {
  const { origin, pathname, searchParams } = new URL(settings.MODEL_URL);
  const endpoint = createOpenAICompatible({
    name: 'model',
    baseURL: origin + pathname.replace(/\/chat\/completions\/?$/, ''),
    queryParams: Object.fromEntries(searchParams),
    apiKey: settings.MODEL_KEY,
    supportsStructuredOutputs: true,
  });
  return wrapLanguageModel({
    model: endpoint.chatModel(settings.MODEL_NAME),
    middleware: [
      extractJsonMiddleware({
        transform: (text) => (FENCED.exec(text)?.[1] ?? text).trim(),
      }),
      extractReasoningMiddleware({ tagName: 'think' }),
    ],
  });
}

export function createCardWriter(settings: Settings): CardWriter {
  const model = connect(settings);
  // The library only sends the schema: its check would fail a whole reply for
  // one bad card.
  const output: Output.Output<unknown> =
    settings.MODEL_FORMAT === 'json_schema'
      ? Output.object({ schema: jsonSchema(zodSchema(askedSchema).jsonSchema) })
      : Output.json();

  return async (order, clientGone) => {
    const deadline = new AbortController();
    const timer = setTimeout(() => deadline.abort(), settings.MODEL_TIMEOUT_MS);
    try {
      const result = await generateText({
        model,
        output,
        system: INSTRUCTIONS,
        messages: [orderMessage(order)],
        maxOutputTokens: settings.MODEL_MAX_TOKENS || undefined,
        // A retry costs money and would not fit in the app's wait.
        maxRetries: 0,
        abortSignal: AbortSignal.any([clientGone, deadline.signal]),
      });
      const failure = badEnding(result);
      if (failure) throw failure;
      return readModelCards(result.output, order.count);
    } catch (error) {
      throw deadline.signal.aborted
        ? new RelayError('timeout')
        : modelFailure(error);
    } finally {
      clearTimeout(timer);
    }
  };
}
