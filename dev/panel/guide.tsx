import { Logo } from '@earnstile/ui';
import type { ReactNode } from 'react';

export function Guide(): ReactNode {
  return (
    <section className="guide">
      <h2>
        <Logo size={32} /> Try it on a pretend phone
      </h2>
      <ol>
        <li>
          <p>
            Follow the welcome screens and lock <b>Clips</b>.
          </p>
        </li>
        <li>
          <p>
            Press <b>Home screen</b>, then open Clips.
          </p>
        </li>
        <li>
          <p>
            Answer a round and spend a ticket. Press <b>+5 min</b> to see the
            gate return.
          </p>
        </li>
      </ol>
    </section>
  );
}
