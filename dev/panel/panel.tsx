import type { ReactNode } from 'react';
import { Guide } from './guide';
import './panel.css';
import { SECTIONS } from './sections';

export function Panel(): ReactNode {
  return (
    <aside className="panel" aria-label="Panel" lang="en">
      <Guide />
      {SECTIONS.map(({ title, Controls }) => (
        <section key={title}>
          <h2>{title}</h2>
          <Controls />
        </section>
      ))}
    </aside>
  );
}
