import { foldText } from '@earnstile/core';
import {
  Box,
  Button,
  CheckRow,
  FieldError,
  Group,
  LiveText,
  TextField,
} from '@earnstile/ui';
import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from '../../store';
import { TargetIcon } from '../apps/target-icon';
import { pickMoreApps } from './actions';
import { toggled } from './toggled';
import { useLockableApps } from './use-lockable-apps';

interface AppPickerProps {
  selected: string[];
  onChange: (selected: string[]) => void;
}

const searchable = (text: string): string =>
  foldText(text)
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '');

export function AppPicker({ selected, onChange }: AppPickerProps): ReactNode {
  const { t } = useTranslation();
  const store = useStore();
  const apps = useLockableApps(selected);
  const [query, setQuery] = useState('');
  const [failed, setFailed] = useState(false);
  const found = apps.filter(({ name }) =>
    searchable(name).includes(searchable(query))
  );
  const hasSystemPicker = !!store.services.blocker?.pickApps;

  const pickMore = async (): Promise<void> => {
    const picked = await pickMoreApps(store).catch(() => null);
    setFailed(picked === null);
    if (picked) onChange([...new Set([...selected, ...picked])]);
  };

  const note = (): string => {
    if (apps.length === 0 && !hasSystemPicker) return t('locks.picker.none');
    if (apps.length > 0 && found.length === 0) return t('locks.picker.noMatch');
    return t('locks.picker.essential');
  };

  return (
    <Box tw="gap-3">
      {apps.length > 0 && (
        <TextField
          hideLabel
          icon={Search}
          label={t('locks.picker.search')}
          placeholder={t('locks.picker.search')}
          inputMode="search"
          autoCorrect={false}
          value={query}
          onChangeText={setQuery}
        />
      )}
      {found.length > 0 && (
        <Group>
          {found.map(({ id, name }) => (
            <CheckRow
              key={id}
              tw="py-2"
              leading={
                <TargetIcon target={{ type: 'app', value: id }} size="sm" />
              }
              title={name}
              checked={selected.includes(id)}
              onPress={() => onChange(toggled(selected, id))}
            />
          ))}
        </Group>
      )}
      {hasSystemPicker && (
        <Button
          variant="quiet"
          icon={Plus}
          label={t('locks.picker.more')}
          onPress={pickMore}
        />
      )}
      {failed && <FieldError message={t('locks.picker.failed')} />}
      <LiveText variant="detail" color="muted" tw="text-center">
        {note()}
      </LiveText>
    </Box>
  );
}
