import { Box, Icon, Press, Text, textScale, useTheme } from '@earnstile/ui';
import { cva } from 'class-variance-authority';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { CREATE_TABS, type CreateTab } from './tabs';

/** Five tabs fit in 360 points. With less width or larger text, they scroll. */
const MIN_TAB_WIDTH = 70;

const iconFrame = cva(
  'h-11 w-14 items-center justify-center rounded-lg border',
  {
    variants: {
      selected: { true: 'border-ink bg-ink', false: 'border-line bg-card' },
    },
  }
);

interface TabStripProps {
  selectedTab?: CreateTab;
  onChange: (tab: CreateTab) => void;
}

export function TabStrip({ selectedTab, onChange }: TabStripProps): ReactNode {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const tabWidth = Math.round(MIN_TAB_WIDTH * textScale());
  return (
    <Box>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={tw('grow pb-1')}
      >
        <Box role="tablist" tw="grow flex-row gap-0.5">
          {CREATE_TABS.map((tab) => {
            const selected = tab === selectedTab;
            return (
              <Press
                key={tab.label}
                role="tab"
                aria-selected={selected}
                tw={`w-[${tabWidth}px] grow items-center gap-1`}
                onPress={() => onChange(tab)}
              >
                <Box tw={iconFrame({ selected })}>
                  <Icon glyph={tab.icon} color={selected ? 'page' : 'ink'} />
                </Box>
                <Text
                  variant="caption"
                  color={selected ? 'ink' : 'muted'}
                  tw="text-center"
                >
                  {t(tab.label)}
                </Text>
              </Press>
            );
          })}
        </Box>
      </ScrollView>
    </Box>
  );
}
