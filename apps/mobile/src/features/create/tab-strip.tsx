import { Box, OptionTile, textScale, useTheme } from '@earnstile/ui';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { CREATE_TABS, type CreateTab } from './tabs';

/** Holds a long word. Tabs that would be narrower scroll sideways instead. */
const LEAST_WIDTH = 76;

interface TabStripProps {
  shown?: CreateTab;
  onChange: (tab: CreateTab) => void;
}

export function TabStrip({ shown, onChange }: TabStripProps): ReactNode {
  const { t } = useTranslation();
  const { tw } = useTheme();
  return (
    <Box>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={tw('grow px-5 pb-2')}
      >
        <Box role="tablist" tw="grow flex-row gap-1.5">
          {CREATE_TABS.map((tab) => (
            <OptionTile
              key={tab.label}
              role="tab"
              tw={`grow w-[${Math.round(LEAST_WIDTH * textScale())}px]`}
              icon={tab.icon}
              label={t(tab.label)}
              selected={tab === shown}
              onPress={() => onChange(tab)}
            />
          ))}
        </Box>
      </ScrollView>
    </Box>
  );
}
