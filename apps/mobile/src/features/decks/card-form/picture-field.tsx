import {
  Box,
  Card,
  FieldError,
  IconButton,
  IconTile,
  Press,
  Text,
} from '@earnstile/ui';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import Trash from 'lucide-react-native/icons/trash-2';
import { useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { pickPhotos } from '../../../device/pick-photos';
import { useStore } from '../../../store';
import { CardPicture } from '../../round/card-picture';
import type { CardValues } from './card-values';
import { useFieldProblem } from './use-card-form';

/** In pixels: sharp across a phone, and small enough to share by the dozen. */
const LONGEST_SIDE = 800;
const SHOWN_HEIGHT = 144;

export type OnPicture = (name: string, bytes: Uint8Array) => void;

export function PictureField({
  onPicture,
}: {
  onPicture: OnPicture;
}): ReactNode {
  const { t } = useTranslation();
  const store = useStore();
  const { field } = useController<CardValues, 'imageUri'>({ name: 'imageUri' });
  const problem = useFieldProblem('imageUri');
  const [unreadable, setUnreadable] = useState(false);

  async function choose(): Promise<void> {
    const picked = await pickPhotos({
      from: 'library',
      longestSide: LONGEST_SIDE,
      keepPng: true,
    });
    setUnreadable(!picked.ok && picked.reason === 'unreadable');
    const photo = picked.ok && picked.photos[0];
    if (!photo) return;
    const name = `${store.newId()}.${photo.format === 'png' ? 'png' : 'jpg'}`;
    onPicture(name, photo.bytes);
    field.onChange(name);
  }

  return (
    <Box tw="gap-1.5">
      {field.value ? (
        <Card tw="flex-row items-center p-3">
          <Box tw="flex-1">
            <CardPicture
              imageUri={field.value}
              width="100%"
              height={SHOWN_HEIGHT}
            />
          </Box>
          <Box tw="gap-2">
            <IconButton
              filled
              icon={ImagePlus}
              label={t('decks.card.choosePicture')}
              onPress={() => void choose()}
            />
            <IconButton
              filled
              icon={Trash}
              label={t('decks.card.remove', { what: t('decks.mode.picture') })}
              onPress={() => field.onChange('')}
            />
          </Box>
        </Card>
      ) : (
        <Press
          tw="items-center gap-2 rounded-lg border border-dashed border-edge bg-card p-5"
          onPress={() => void choose()}
        >
          <IconTile icon={ImagePlus} tone="accent" />
          <Text variant="label" tw="text-center">
            {t('decks.card.choosePicture')}
          </Text>
        </Press>
      )}
      <FieldError
        message={unreadable ? t('decks.card.pictureUnreadable') : problem}
      />
    </Box>
  );
}
