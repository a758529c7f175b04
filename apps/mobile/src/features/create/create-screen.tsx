import { Box } from '@earnstile/ui';
import { useIsFocused, useLocalSearchParams } from 'expo-router';
import { useReducer, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { DiscardGuard } from '../../shell/discard-guard';
import { PushedScreen } from '../../shell/pushed-screen';
import { useApp } from '../../store';
import { deckHref } from '../decks/open-deck';
import { CountFilledTab } from './tab-body';
import type { ChatbotRequest } from './tab-props';
import { TabStrip } from './tab-strip';
import { CHATBOT_TAB, CREATE_TABS } from './tabs';

export function CreateScreen(): ReactNode {
  const { t } = useTranslation();
  const params = useLocalSearchParams<{ deck?: string }>();
  const deck = useApp(({ decks }) =>
    decks.find(({ id }) => id === params.deck)
  );
  const focused = useIsFocused();
  const [selectedTab, setSelectedTab] = useState(CREATE_TABS[0]);
  const [request, setRequest] = useState<ChatbotRequest>({ material: '' });
  const [filledTabs, countFilled] = useReducer(
    (sum: number, by: number) => sum + by,
    0
  );

  function askChatbot(next: ChatbotRequest): void {
    setRequest(next);
    setSelectedTab(CHATBOT_TAB);
  }

  return (
    <PushedScreen
      scroll={false}
      title={
        deck ? t('create.addTo', { title: deck.title }) : t('create.title')
      }
      parent={deck ? deckHref(deck.id) : '/decks'}
    >
      <TabStrip
        selectedTab={selectedTab}
        onChange={(tab) => {
          Keyboard.dismiss();
          setSelectedTab(tab);
        }}
      />
      <CountFilledTab value={countFilled}>
        {CREATE_TABS.map((tab) => (
          <Box
            key={tab.label}
            role="tabpanel"
            tw={tab === selectedTab ? 'flex-1' : 'hidden'}
          >
            <tab.Panel
              deckId={deck?.id}
              chatbotRequest={request}
              askChatbot={askChatbot}
            />
          </Box>
        ))}
      </CountFilledTab>
      {/* Review closes this screen from above, once the cards are saved. */}
      <DiscardGuard unsaved={filledTabs > 0 && focused} />
    </PushedScreen>
  );
}
