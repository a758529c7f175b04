import type { Language } from '@earnstile/i18n';

/** What the chatbot's prompt asks for. */
export interface ChatbotRequest {
  /** A topic or notes. */
  material: string;
  count?: number;
  language?: Language;
}

/** What Create deck hands each of its tabs. */
export interface TabProps {
  /** The deck that the cards are meant for, if not a new one. */
  deckId?: string;
  chatbotRequest: ChatbotRequest;
  /** Shows the Chatbot prompt tab, with this in its prompt. */
  askChatbot: (request: ChatbotRequest) => void;
}
