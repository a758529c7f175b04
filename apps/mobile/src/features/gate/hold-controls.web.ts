import type { KeyboardEvent, MouseEvent } from 'react';

const HOLD_KEYS = [' ', 'Enter'];

/**
 * View props for holding Space or Enter. A screen reader cannot hold, so one
 * activation starts the hold timer and a second one cancels it.
 */
export function getHoldControls(
  holding: boolean,
  setHolding: (holding: boolean) => void
): object {
  const handleKey = (event: KeyboardEvent): void => {
    if (!HOLD_KEYS.includes(event.key)) return;
    event.preventDefault();
    if (!event.repeat) setHolding(event.type === 'keydown');
  };
  const handleClick = ({ detail: clickCount }: MouseEvent): void => {
    // A screen reader's synthetic click has a click count of 0.
    if (clickCount === 0) setHolding(!holding);
  };
  return {
    onKeyDown: handleKey,
    onKeyUp: handleKey,
    onBlur: () => setHolding(false),
    onClick: handleClick,
  };
}
