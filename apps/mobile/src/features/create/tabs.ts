import type { Glyph } from '@earnstile/ui';
import type { ParseKeys } from 'i18next';
import FileUp from 'lucide-react-native/icons/file-up';
import List from 'lucide-react-native/icons/list';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import ScanText from 'lucide-react-native/icons/scan-text';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ComponentType } from 'react';
import { ScanTab } from '../ai/scan-tab';
import { TopicTab } from '../ai/topic-tab';
import { withRelay } from '../ai/with-relay';
import { ChatbotTab } from './chatbot-tab';
import { FileTab } from './file-tab';
import type { TabProps } from './tab-props';
import { WordListTab } from './word-list-tab';

export interface CreateTab {
  label: ParseKeys;
  icon: Glyph;
  /** Draws a `TabBody`. It stays mounted out of sight, and so keeps its input. */
  Panel: ComponentType<TabProps>;
}

export const CHATBOT_TAB: CreateTab = {
  label: 'create.chatbot.tab',
  icon: MessageSquareText,
  Panel: ChatbotTab,
};

export const CREATE_TABS: readonly CreateTab[] = [
  { label: 'create.words.tab', icon: List, Panel: WordListTab },
  { label: 'ai.topic.tab', icon: Sparkles, Panel: withRelay(TopicTab) },
  { label: 'ai.scan.tab', icon: ScanText, Panel: withRelay(ScanTab) },
  CHATBOT_TAB,
  { label: 'create.file.tab', icon: FileUp, Panel: FileTab },
];
