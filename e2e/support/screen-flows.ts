import type { CardContent, Duel } from '@earnstile/core';
import type { Seed } from '@earnstile/dev/profiles/seed';
import type { ParseKeys } from 'i18next';
import { chooseFiles } from './files';
import type { Phone } from './phone';
import { Player } from './round';
import { SIX_MODES } from './six-modes';
import { getLocaleString } from './strings';

type Role = 'button' | 'tab' | 'radio' | 'switch';

/** Drives the app in any language, and reports each screen that it reaches. */
export function createFlowContext(
  phone: Phone,
  language: string,
  onScreen: (screenName: string) => Promise<void>
) {
  const { page } = phone;
  const getControl = (role: Role, key: ParseKeys) =>
    page.getByRole(role, { name: getLocaleString(language, key) }).first();
  return {
    phone,
    page,
    onScreen,
    getControl,
    player: new Player(page, Object.values(SIX_MODES), language),
    clickButton: (key: ParseKeys) => getControl('button', key).click(),
    startApp: (seed: Seed & { path?: string }) =>
      phone.start({ language, ...seed }),
  };
}

type Flow = (context: ReturnType<typeof createFlowContext>) => Promise<void>;

const CARDS: CardContent[] = Object.values(SIX_MODES);
const PLAYED_DUEL: Duel = {
  id: 'played',
  state: 'played',
  title: 'Mixed bag',
  role: 'receiver',
  deckSnapshot: [...CARDS, ...CARDS].slice(0, 10),
  ownerTimeMs: 41_200,
  receiverTimeMs: 38_700,
  createdAt: 0,
};

/** Flows through the screens and states that no URL opens directly. */
export const SCREEN_FLOWS: Record<string, Flow> = {
  async onboarding({ startApp, clickButton, onScreen }) {
    await startApp({
      locks: [],
      profile: { onboarded: false },
      blocker: { status: 'not-asked' },
    });
    await onScreen('idea');
    await clickButton('common.continue');
    await onScreen('permission');
    await clickButton('onboarding.permission.agree');
    await onScreen('notices');
    await clickButton('onboarding.notices.allow');
    await onScreen('apps');
  },

  async gate({ phone, player, startApp, onScreen }) {
    await startApp({
      wallet: 12,
      locks: [{ apps: ['Clips'], cardsPerRound: 3, dailyCap: 4 }],
    });
    await phone.openApp('Clips');
    await onScreen('pause');
    await player.passPause();
    await onScreen('ticket');
    await player.startRound();
    await onScreen('round');
    await player.finishRound();
    await onScreen('summary');
  },

  async modes({ page, player, startApp, clickButton, onScreen }) {
    await startApp({
      path: '/study?deck=deck-1',
      pro: true,
      decks: [{ cards: CARDS }],
    });
    for (const { mode } of CARDS) {
      await page.getByTestId(`mode-${mode}`).waitFor();
      await onScreen(mode);
      await player.give(false);
      await onScreen(`${mode}-miss`);
      await clickButton('round.next');
    }
    await player.finishRound();
    await onScreen('summary');
  },

  async limit({ phone, page, player, startApp, onScreen }) {
    await startApp({ wallet: 12, locks: [{ apps: ['Clips'], dailyCap: 1 }] });
    await phone.openApp('Clips');
    await player.passPause();
    await page.getByTestId('spend').click();
    await phone.app('Clips').waitFor();
    await phone.passTime({ minutes: 5 });
    await page.getByTestId('gate-limit').waitFor();
    await onScreen('gate');
  },

  async focus({ phone, page, startApp, getControl, clickButton, onScreen }) {
    await startApp({ path: '/focus', pro: true });
    await getControl('switch', 'focus.strict').click();
    await clickButton('common.continue');
    await onScreen('exit-key');
    await clickButton('focus.key.send');
    await clickButton('focus.key.confirm');
    await page.getByRole('timer').waitFor();
    await onScreen('running');
    await clickButton('focus.end.action');
    await onScreen('end-early');
    await page.keyboard.press('Escape');
    await phone.openApp('Clips');
    await onScreen('gate');
  },

  async schedule({ startApp, getControl, clickButton, onScreen }) {
    await startApp({ path: '/lock/new', locks: [] });
    await getControl('radio', 'locks.schedule.custom').click();
    await getControl(
      'button',
      'locks.schedule.addRange'
    ).scrollIntoViewIfNeeded();
    await onScreen('custom');
    await clickButton('locks.editor.save');
    await onScreen('error');
    await clickButton('locks.targets.chooseApps');
    await onScreen('apps');
  },

  async create({ startApp, getControl, clickButton, onScreen }) {
    await startApp({ path: '/create', pro: true });
    for (const tab of [
      'ai.topic',
      'ai.scan',
      'create.chatbot',
      'create.file',
    ] as const) {
      await getControl('tab', `${tab}.tab`).click();
      await onScreen(tab);
    }
    await chooseFiles(getControl('button', 'create.file.choose'), {
      name: 'Spanish.csv',
      content: 'cat,gato\ndog,\nbird,pájaro\ncat,gato',
    });
    await getControl('button', 'create.check.options').waitFor();
    await onScreen('review');
    await clickButton('create.check.options');
    await onScreen('options');
  },

  async deck({ page, startApp, clickButton, onScreen }) {
    await startApp({ path: '/decks/deck-1', decks: [{ cards: CARDS }] });
    for (const key of ['decks.exam.title', 'decks.actions'] as const) {
      await clickButton(key);
      await onScreen(key);
      await page.keyboard.press('Escape');
    }
  },

  async duel({ phone, page, startApp, getControl, onScreen }) {
    await startApp({
      path: '/duels/new?deck=essentials',
      pro: true,
      collections: { duels: [PLAYED_DUEL] },
    });
    await getControl('button', 'duels.intro.start').waitFor();
    await onScreen('challenge');
    await phone.openLink('/duels/played');
    await page.getByTestId('own-time').waitFor();
    await onScreen('result');
    await phone.openLink('/duels');
    await onScreen('list');
  },
};
