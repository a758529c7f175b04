import type { ReactNode } from 'react';
import type { AppName } from '../../stand-ins/app-ids';
import { INSTALLED_APPS } from '../../stand-ins/installed-apps';
import './apps.css';
import { Browser } from './browser';
import { Clips } from './clips';
import { Feed } from './feed';
import { FEEDS } from './feeds';
import { Glimpse } from './glimpse';
import { Tumble } from './tumble';

const SCREENS: Record<Exclude<AppName, 'Earnstile'>, ReactNode> = {
  Clips: <Clips />,
  Glimpse: <Glimpse />,
  Tumble: <Tumble />,
  Browser: <Browser />,
  Murmur: <Feed items={FEEDS.posts} />,
  Natter: <Feed items={FEEDS.chats} />,
  Headlines: <Feed items={FEEDS.news} pictured />,
  Phone: <Feed items={FEEDS.calls} />,
  Settings: <Feed items={FEEDS.settings} />,
};

/** The invented app with this id, if there is one. */
export function OtherApp({ id }: { id: string }): ReactNode {
  const name = INSTALLED_APPS.find((app) => app.id === id)?.name;
  if (!name || name === 'Earnstile') return null;
  return (
    <section className="layer app" data-app={name} aria-label={`${name} app`}>
      <h1>{name}</h1>
      {SCREENS[name]}
    </section>
  );
}
