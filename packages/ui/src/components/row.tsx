import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { textScale } from '../theme/platform-type';
import { Box } from './box';
import { Icon, type Glyph } from './icon';
import { IconTile } from './icon-tile';
import { Press, type PressProps } from './press';
import { Text } from './text';
import type { Tone } from './tones';

const ROW = 'min-h-14 flex-row items-center gap-3 py-3';

/** With less room than this for the title, the row's end moves below it. */
const MIN_TITLE_WIDTH = 100;

export interface RowProps extends Omit<PressProps, 'children'> {
  title: string;
  detail?: string;
  icon?: Glyph;
  tone?: Tone;
  /** In place of the icon's tile. */
  leading?: ReactNode;
  /** A present value, in quiet text at the end. */
  value?: string;
  /** In place of the chevron that a row with `onPress` has. */
  trailing?: ReactNode;
}

export function Row({
  title,
  detail,
  icon,
  tone,
  leading,
  value,
  trailing,
  tw = '',
  ...props
}: RowProps): ReactNode {
  const content = (
    <>
      {leading ?? (icon && <IconTile icon={icon} tone={tone} size="sm" />)}
      <Box tw="flex-1 flex-row flex-wrap items-center gap-x-3 gap-y-1.5">
        <Box
          tw="shrink grow"
          style={{ flexBasis: MIN_TITLE_WIDTH * textScale() }}
        >
          <Text variant="strong" color={tone === 'wrong' ? 'wrong' : 'ink'}>
            {title}
          </Text>
          {!!detail && (
            <Text variant="detail" color="muted">
              {detail}
            </Text>
          )}
        </Box>
        {!!value && (
          <Text variant="detail" color="muted">
            {value}
          </Text>
        )}
        {trailing}
      </Box>
      {props.onPress && trailing === undefined && (
        <Icon glyph={ChevronRight} size={18} color="muted" directional />
      )}
    </>
  );
  return props.onPress ? (
    <Press tw={`${ROW} ${tw}`} {...props}>
      {content}
    </Press>
  ) : (
    <Box tw={`${ROW} ${tw}`} testID={props.testID}>
      {content}
    </Box>
  );
}
