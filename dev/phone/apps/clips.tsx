import Heart from 'lucide-react-native/icons/heart';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactNode } from 'react';
import { Scenery } from './scenery';

const CAPTIONS = [
  'Wait for the sunset at the end',
  'Six hours of walking for this view',
  'Nobody believes this is a real place',
];

export function Clips(): ReactNode {
  return (
    <div className="reel" tabIndex={0}>
      {CAPTIONS.map((caption, place) => (
        <figure key={caption}>
          <Scenery place={place} />
          <figcaption>
            <span>
              <b>Far Hills</b>
              {caption}
            </span>
            <Heart size={28} />
            <MessageCircle size={28} />
          </figcaption>
        </figure>
      ))}
    </div>
  );
}
