import type { ImportSource } from '@earnstile/formats';
import { Button, IconButton, Sheet } from '@earnstile/ui';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AskOption } from './ask-option';
import { ColumnOptions } from './column-options';
import { SubdeckOptions } from './subdeck-options';
import type { Drafting } from './use-drafts';

export interface OptionProps {
  source: ImportSource;
  drafting: Drafting;
}

/** Swap sides, and the sheet of every other way to read the source. */
export function OptionButtons(props: OptionProps): ReactNode {
  const { t } = useTranslation();
  const { options, changeOptions } = props.drafting;
  const [open, setOpen] = useState(false);
  const close = (): void => setOpen(false);
  return (
    <>
      <IconButton
        filled
        role="switch"
        aria-checked={options.swap}
        icon={ArrowLeftRight}
        color={options.swap ? 'page' : 'ink'}
        tw={options.swap ? 'border-ink bg-ink' : ''}
        label={t('create.check.swap')}
        onPress={() => changeOptions({ swap: !options.swap })}
      />
      <IconButton
        filled
        icon={SlidersHorizontal}
        label={t('create.check.options')}
        onPress={() => setOpen(true)}
      />
      <Sheet
        open={open}
        title={t('create.check.options')}
        onClose={close}
        footer={<Button label={t('common.done')} onPress={close} />}
      >
        <AskOption {...props} />
        <ColumnOptions {...props} />
        <SubdeckOptions {...props} />
      </Sheet>
    </>
  );
}
