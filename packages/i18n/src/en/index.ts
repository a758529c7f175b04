import ai from './ai.json';
import backup from './backup.json';
import builtIn from './builtIn.json';
import common from './common.json';
import create from './create.json';
import decks from './decks.json';
import duels from './duels.json';
import focus from './focus.json';
import gate from './gate.json';
import home from './home.json';
import locks from './locks.json';
import onboarding from './onboarding.json';
import packs from './packs.json';
import pro from './pro.json';
import round from './round.json';
import settings from './settings.json';
import share from './share.json';
import stats from './stats.json';
import wallet from './wallet.json';
import widgets from './widgets.json';

export const en = {
  ai,
  backup,
  builtIn,
  common,
  create,
  decks,
  duels,
  focus,
  gate,
  home,
  locks,
  onboarding,
  packs,
  pro,
  round,
  settings,
  share,
  stats,
  wallet,
  widgets,
};
