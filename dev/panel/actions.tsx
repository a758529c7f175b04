import type { ReactNode } from 'react';

interface ActionsProps {
  label: string;
  /** What each button does, by its name. */
  actions: Record<string, () => unknown>;
  /** Where the buttons are alternatives, the name of the one in force. */
  chosen?: string;
}

/** A labelled row of buttons. */
export function Actions({ label, actions, chosen }: ActionsProps): ReactNode {
  return (
    <div className="control" role="group" aria-label={label}>
      <span>{label}</span>
      {Object.entries(actions).map(([name, act]) => (
        <button
          key={name}
          aria-pressed={chosen === undefined ? undefined : name === chosen}
          onClick={() => void act()}
        >
          {name}
        </button>
      ))}
    </div>
  );
}
