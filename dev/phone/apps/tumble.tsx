import type { ReactNode } from 'react';
import { hueOf } from './scenery';

const BOARD = [...'012310230142104203321041043212210430134021402313'];

export function Tumble(): ReactNode {
  return (
    <>
      <p>Level 214 · 18 moves left</p>
      <div className="gems">
        {BOARD.map((kind, place) => (
          <i
            key={place}
            style={{ background: `hsl(${hueOf(Number(kind))} 80% 60%)` }}
          />
        ))}
      </div>
    </>
  );
}
