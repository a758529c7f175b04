import type { ReactNode } from 'react';
import { Scenery } from './scenery';

const PICTURES = 15;

export function Glimpse(): ReactNode {
  return (
    <div className="gallery">
      {Array.from({ length: PICTURES }, (_, place) => (
        <Scenery key={place} place={place} />
      ))}
    </div>
  );
}
