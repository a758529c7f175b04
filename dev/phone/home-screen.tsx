import type { ReactNode } from 'react';
import type { AppName } from '../stand-ins/app-ids';
import { INSTALLED_APPS } from '../stand-ins/installed-apps';
import { AppIcon } from './app-icon';
import { HomeWidgets } from './widgets/home-widgets';

const DOCKED: AppName[] = ['Phone', 'Browser', 'Settings', 'Earnstile'];
const LOOSE = INSTALLED_APPS.filter(({ name }) => !DOCKED.includes(name));

export function HomeScreen(): ReactNode {
  return (
    <section className="layer wallpaper" aria-label="Home screen">
      <div className="home-page">
        <HomeWidgets />
        <div className="app-grid">
          {LOOSE.map(({ name }) => (
            <AppIcon key={name} name={name} />
          ))}
        </div>
      </div>
      <div className="app-grid dock">
        {DOCKED.map((name) => (
          <AppIcon key={name} name={name} />
        ))}
      </div>
    </section>
  );
}
