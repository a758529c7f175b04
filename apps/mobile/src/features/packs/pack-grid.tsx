import { Box, textScale } from '@earnstile/ui';
import { useState, type ReactNode } from 'react';
import { PackTile } from './pack-tile';
import type { Pack } from './use-packs';

const INITIAL_COLUMN_COUNT = 2;
const MIN_COLUMN_WIDTH = 140;

function getColumnCount(gridWidth: number): number {
  return Math.max(1, Math.floor(gridWidth / (MIN_COLUMN_WIDTH * textScale())));
}

export function PackGrid({ packs }: { packs: readonly Pack[] }): ReactNode {
  const [columnCount, setColumnCount] = useState(INITIAL_COLUMN_COUNT);
  return (
    <Box
      tw="-m-1.5 flex-row flex-wrap"
      onLayout={(event) =>
        setColumnCount(getColumnCount(event.nativeEvent.layout.width))
      }
    >
      {packs.map((pack) => (
        <Box
          key={pack.id}
          tw="p-1.5"
          style={{ width: `${100 / columnCount}%` }}
        >
          <PackTile pack={pack} />
        </Box>
      ))}
    </Box>
  );
}
