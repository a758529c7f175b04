import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { Box, type BoxProps } from './box';
import { Card } from './card';

/** A card of rows, with a line between each two. */
export function Group({ children, tw = '', ...props }: BoxProps): ReactNode {
  return (
    <Card padded={false} tw={`px-4 py-1 ${tw}`} {...props}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={isValidElement(child) ? child.key : index}>
          {index > 0 && <Box tw="h-px bg-line" />}
          {child}
        </Fragment>
      ))}
    </Card>
  );
}
