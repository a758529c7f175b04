import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { MARK } from '../mark';
import { brand } from '../tokens';

export function Logo({ size }: { size: number }): ReactNode {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 100 100">
        <Path
          d={MARK.path}
          transform={MARK.transform}
          fill={brand.accent}
          fillRule="evenodd"
        />
      </Svg>
    </View>
  );
}
