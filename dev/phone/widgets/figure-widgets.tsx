import type { FigureText, StreakEntry, WalletEntry } from '@earnstile/core';
import type { LucideIcon } from 'lucide-react-native';
import Flame from 'lucide-react-native/icons/flame';
import Ticket from 'lucide-react-native/icons/ticket';
import type { ReactNode } from 'react';
import { openEarnstile } from './open-earnstile';

function Figure({
  text,
  icon: Icon,
}: {
  text: FigureText;
  icon: LucideIcon;
}): ReactNode {
  return (
    <>
      <span className="widget-title">
        <span>{text.title}</span>
        <Icon size={18} color="currentColor" />
      </span>
      <span className="widget-figure" data-long={text.figure.length > 3}>
        <b>{text.figure}</b> {text.unit}
      </span>
    </>
  );
}

export function WalletWidget({ entry }: { entry: WalletEntry }): ReactNode {
  return (
    <button
      className="widget widget-wallet"
      data-testid="widget-wallet"
      aria-label={entry.accessibilityLabel}
      onClick={openEarnstile}
    >
      <Figure text={entry} icon={Ticket} />
      <span className="widget-wallet-stub">{entry.earnedToday}</span>
    </button>
  );
}

export function StreakWidget({ entry }: { entry: StreakEntry }): ReactNode {
  return (
    <button
      className="widget widget-streak"
      data-testid="widget-streak"
      aria-label={entry.accessibilityLabel}
      onClick={openEarnstile}
    >
      <Figure text={entry} icon={Flame} />
      <span className="widget-week">
        {entry.week.map(({ label, mark }, index) => (
          <span key={index} data-mark={mark}>
            {label}
          </span>
        ))}
      </span>
    </button>
  );
}
