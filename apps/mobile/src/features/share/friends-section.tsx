import { Group, IconTile, Row, Section } from '@earnstile/ui';
import { router } from 'expo-router';
import Link from 'lucide-react-native/icons/link';
import Swords from 'lucide-react-native/icons/swords';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

/** The Decks tab's entry points to duels and pasted links. */
export function FriendsSection(): ReactNode {
  const { t } = useTranslation();
  return (
    <Section title={t('share.withFriends')}>
      <Group>
        <Row
          leading={<IconTile icon={Swords} tone="accent" />}
          title={t('duels.title')}
          detail={t('duels.about')}
          onPress={() => router.push('/duels')}
        />
        <Row
          leading={<IconTile icon={Link} tone="accent" />}
          title={t('share.receive.title')}
          detail={t('share.receive.about')}
          onPress={() => router.push('/receive')}
        />
      </Group>
    </Section>
  );
}
