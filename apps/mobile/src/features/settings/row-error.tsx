import { Box, FieldError } from '@earnstile/ui';
import type { ReactNode } from 'react';

/** Says, under a row, why tapping it did not work. */
export function RowError({ message }: { message: string }): ReactNode {
  return (
    <Box tw="pb-3">
      <FieldError message={message} />
    </Box>
  );
}
