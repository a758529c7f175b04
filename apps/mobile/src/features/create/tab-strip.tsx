import { Box, Icon, Press, Text, useTheme } from '@earnstile/ui';
import { cva } from 'class-variance-authority';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { CREATE_TABS, type CreateTab } from './tabs';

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

/** All five tabs fit from a width of 360; below that the strip scrolls. */
export function TabStrip({ selectedTab, onChange }: TabStripProps): ReactNode {
  const { t } = useTranslation();
  const { tw } = useTheme();
  return (
    <Box>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={tw('grow px-2.5 pb-1')}
      >
        <Box role="tablist" tw="grow flex-row">
          {CREATE_TABS.map((tab) => {
            const selected = tab === selectedTab;
            return (
              <Press
                key={tab.label}
                role="tab"
                aria-selected={selected}
                tw="w-17 grow items-center gap-1"
                onPress={() => onChange(tab)}
              >
                <Box tw={iconFrame({ selected })}>
                  <Icon glyph={tab.icon} color={selected ? 'page' : 'ink'} />
                </Box>
                <Text
                  variant="tab"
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
