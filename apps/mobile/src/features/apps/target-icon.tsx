import type { Target } from '@earnstile/core';
import { Box, IconTile, tile, type TileSize } from '@earnstile/ui';
import Globe from 'lucide-react-native/icons/globe';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactNode } from 'react';
import { Image, StyleSheet } from 'react-native';
import type { InstalledApp } from '../../services';
import { useApp } from '../../store';

export function useInstalledApp({
  type,
  value,
}: Target): InstalledApp | undefined {
  return useApp(({ apps }) =>
    type === 'app' ? apps.find(({ id }) => id === value) : undefined
  );
}

interface TargetIconProps {
  target: Target;
  size?: TileSize;
}

/** An app's own icon where the platform gives one, else a sign for its kind. */
export function TargetIcon({
  target,
  size = 'md',
}: TargetIconProps): ReactNode {
  const uri = useInstalledApp(target)?.iconUri;
  if (!uri) {
    return (
      <IconTile
        icon={target.type === 'site' ? Globe : Smartphone}
        tone="indigo"
        size={size}
      />
    );
  }
  return (
    <Box aria-hidden tw={tile({ size })}>
      <Image source={{ uri }} style={StyleSheet.absoluteFill} />
    </Box>
  );
}
