import { Box, Icon, Press, Text } from '@earnstile/ui';
import { Redirect, useIsFocused } from 'expo-router';
import { Tabs, type BottomTabBarProps } from 'expo-router/js-tabs';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import House from 'lucide-react-native/icons/house';
import Layers from 'lucide-react-native/icons/layers';
import Lock from 'lucide-react-native/icons/lock';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useApp } from '../store';
import { ScreenStateProvider } from './screen-state-provider';

const TABS = [
  { route: 'index', name: 'home', icon: House },
  { route: 'locks', name: 'locks', icon: Lock },
  { route: 'decks', name: 'decks', icon: Layers },
  { route: 'stats', name: 'stats', icon: ChartColumn },
  { route: 'settings', name: 'settings', icon: Settings },
] as const;

function TabBar({ state, navigation }: BottomTabBarProps): ReactNode {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  return (
    <Box tw="border-t border-line bg-card" style={{ paddingBottom: bottom }}>
      <Box role="tablist" tw="column flex-row px-1">
        {TABS.map(({ route, name, icon }) => {
          const selected = state.routes[state.index]?.name === route;
          const color = selected ? 'accent-ink' : 'muted';
          return (
            <Press
              key={route}
              role="tab"
              aria-selected={selected}
              tw="min-h-15 min-w-12 shrink grow items-center justify-center gap-1 px-0.5"
              onPress={() => navigation.navigate(route)}
            >
              <Icon
                glyph={icon}
                size={22}
                color={color}
                strokeWidth={selected ? 2.4 : 2}
              />
              <Text variant="tab" color={color} numberOfLines={1}>
                {t(`common.tabs.${name}`)}
              </Text>
            </Press>
          );
        })}
      </Box>
    </Box>
  );
}

/** Tabs out of sight stay mounted; this keeps the keyboard's focus out of them. */
function TabPanel({ children }: { children: ReactNode }): ReactNode {
  return (
    <Box tw={useIsFocused() ? 'flex-1' : 'hidden'}>
      <ScreenStateProvider>{children}</ScreenStateProvider>
    </Box>
  );
}

export function TabsLayout(): ReactNode {
  const onboarded = useApp((state) => state.profile.onboarded);
  if (!onboarded) return <Redirect href="/welcome" />;
  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => <TabPanel>{children}</TabPanel>}
      tabBar={(props) => <TabBar {...props} />}
    />
  );
}
