import { loadPicture } from '@earnstile/content';
import { BUNDLED_PICTURE } from '@earnstile/core';
import { Box } from '@earnstile/ui';
import { useCallback, useState, type ReactNode } from 'react';
import { Image } from 'react-native';
import { SvgXml } from 'react-native-svg';
import { useLoaded } from '../../shell/use-loaded';
import { usePictureUri } from '../decks/unsaved-pictures';

interface CardPictureProps {
  imageUri: string;
  height: number;
  /** A square by default. */
  width?: number | '100%';
}

/** A card's picture. A missing one draws nothing, which leaves the prompt. */
export function CardPicture({
  imageUri,
  height,
  width = height,
}: CardPictureProps): ReactNode {
  const uriOf = usePictureUri();
  const bundled = imageUri.startsWith(BUNDLED_PICTURE);
  const [broken, setBroken] = useState<string>();
  const source = useLoaded(
    useCallback(
      () =>
        (bundled ? loadPicture(imageUri) : uriOf(imageUri)).catch(() => null),
      [bundled, imageUri, uriOf]
    )
  );
  if (source === null || broken === imageUri) return null;

  return (
    <Box aria-hidden testID="card-picture" style={{ width, height }}>
      {source && bundled && (
        <SvgXml xml={source} width="100%" height={height} />
      )}
      {source && !bundled && (
        <Image
          source={{ uri: source }}
          resizeMode="contain"
          style={{ width: '100%', height }}
          onError={() => setBroken(imageUri)}
        />
      )}
    </Box>
  );
}
