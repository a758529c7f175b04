import type { ReactNode } from 'react';
import { foreground } from '../services';
import { APP_IDS, type AppName } from '../stand-ins/app-ids';
import { iconOf } from '../stand-ins/installed-apps';

export function AppIcon({ name }: { name: AppName }): ReactNode {
  return (
    <button
      className="app-icon"
      onClick={() => foreground.setState({ front: APP_IDS[name] })}
    >
      <img src={iconOf(name)} alt="" />
      {name}
    </button>
  );
}
