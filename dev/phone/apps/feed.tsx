import type { ReactNode } from 'react';
import type { FeedItem } from './feeds';
import { hueOf, Scenery } from './scenery';

interface FeedProps {
  items: FeedItem[];
  pictured?: boolean;
}

export function Feed({ items, pictured }: FeedProps): ReactNode {
  return (
    <ul className="feed">
      {items.map(([title, detail], place) => (
        <li key={title}>
          {pictured ? (
            <Scenery place={place} />
          ) : (
            <i
              aria-hidden
              style={{ background: `hsl(${hueOf(place)} 55% 32%)` }}
            >
              {title[0]}
            </i>
          )}
          <span>
            <b>{title}</b>
            {detail}
          </span>
        </li>
      ))}
    </ul>
  );
}
