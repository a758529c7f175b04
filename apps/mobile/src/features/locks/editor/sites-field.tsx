import { siteLabel } from '@earnstile/core';
import { Box, Icon, IconButton, Press, Text, TextField } from '@earnstile/ui';
import Globe from 'lucide-react-native/icons/globe';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { toggled } from '../toggled';
import { useLockField, withTypedSites, type LockForm } from './lock-form';

interface SitesFieldProps {
  sites: string[];
  onChange: (sites: string[]) => void;
}

export function SitesField({ sites, onChange }: SitesFieldProps): ReactNode {
  const { t } = useTranslation();
  const { trigger, clearErrors } = useFormContext<LockForm>();
  const typed = useLockField('siteText');

  const type = (text: string): void => {
    clearErrors(['siteText', 'apps']);
    typed.onChange(text);
  };
  const add = (): void => {
    const all = withTypedSites({ sites, siteText: typed.value });
    if (!all) return void trigger('siteText');
    onChange(all);
    type('');
  };

  return (
    <>
      <TextField
        hideLabel
        icon={Globe}
        label={t('locks.targets.site')}
        placeholder={t('locks.targets.addSite')}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="done"
        value={typed.value}
        error={typed.error}
        onChangeText={type}
        onSubmitEditing={add}
        trailing={
          <IconButton
            tw="-me-3"
            icon={Plus}
            color="accent-ink"
            label={t('locks.targets.addSite')}
            disabled={typed.value.trim() === ''}
            onPress={add}
          />
        }
      />
      {sites.length > 0 && (
        <Box tw="flex-row flex-wrap gap-2">
          {sites.map((site) => (
            <Press
              key={site}
              aria-label={t('locks.targets.remove', { name: siteLabel(site) })}
              tw="min-h-11 max-w-full flex-row items-center gap-2 rounded-xl border border-line bg-quiet py-1 pe-3 ps-4"
              onPress={() => onChange(toggled(sites, site))}
            >
              <Text variant="label" tw="shrink">
                {siteLabel(site)}
              </Text>
              <Icon glyph={X} size={16} color="muted" />
            </Press>
          ))}
        </Box>
      )}
    </>
  );
}
