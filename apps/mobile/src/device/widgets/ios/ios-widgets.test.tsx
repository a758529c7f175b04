import { MINUTE } from '@earnstile/core';
import { palettes } from '@earnstile/ui/tokens';
import { testWidgetsContract } from '../../../../test/contracts/widgets-contract';
import {
  activities,
  loadWidgetRuntime,
  pressButton,
  renderActivityBanner,
  renderEntry,
  resetExtension,
  timelines,
  type LayoutNode,
} from '../../../../test/widgets/ios-extension';
import { listConfiguredWidgets } from '../../../../test/widgets/app-config';
import {
  createSnapshot,
  NOON,
  NOON_CARD,
  RIGHT_INDEX,
  WRONG_INDEX,
} from '../../../../test/widgets/snapshot';
import { registerIosWidgets } from './register-ios-widgets';

jest.mock(
  'expo-widgets/build/ExpoWidgets',
  () =>
    jest.requireActual('../../../../test/widgets/ios-extension').nativeModule
);

const FOCUS = {
  id: 'focus',
  lengthMin: 25,
  strict: false,
  startedAt: NOON,
  endsAt: NOON + 25 * MINUTE,
  state: 'running',
} as const;

const listTexts = (nodes: LayoutNode[]) =>
  nodes.flatMap(({ props }) => props.text ?? []);
const tapChoice = (choiceIndex: number) =>
  pressButton('CardWidget', 0, `${NOON_CARD.key}/${choiceIndex}`);

beforeAll(loadWidgetRuntime);
beforeEach(() => {
  resetExtension();
  jest.spyOn(Date, 'now').mockReturnValue(NOON);
});

testWidgetsContract({ start: registerIosWidgets, tapChoice });

describe('home screen layouts', () => {
  beforeEach(async () => registerIosWidgets().publish(await createSnapshot()));

  it('publishes to the widgets that app.json declares', () => {
    expect([...timelines.keys()].sort()).toEqual(
      listConfiguredWidgets('expo-widgets')
    );
  });

  it('stores no null or undefined, which a property list cannot hold', () => {
    const emptyKeys: string[] = [];
    JSON.stringify([...timelines], (key, value) => {
      if (value === null || value === undefined) emptyKeys.push(key);
      return value;
    });
    expect(emptyKeys).toEqual([]);
  });

  it.each([
    ['WalletWidget', 'Wallet|20|min|0 min earned today'],
    ['StreakWidget', 'Streak|6|days|M|T|W|T|F|S|S'],
    ['CardWidget', 'Card of the hour|Capital of Peru?|Capitals|Oslo|Lima|Rome'],
  ])('renders %s', (name, expected) => {
    expect(listTexts(renderEntry(name)).join('|')).toBe(expected);
  });

  it.each(['StreakWidget', 'CardWidget'])(
    'renders %s in dark colours',
    (name) => {
      const [root] = renderEntry(name, 0, { colorScheme: 'dark' });
      expect(JSON.stringify(root!.props.modifiers)).toContain(
        palettes.dark.card
      );
    }
  );

  it.each([
    [RIGHT_INDEX, 'Right: +1 min'],
    [WRONG_INDEX, 'The answer is'],
  ])(
    'shows the verdict on choice %i in place of the choices',
    (choiceIndex, verdict) => {
      tapChoice(choiceIndex);
      expect(listTexts(renderEntry('CardWidget')).slice(2)).toEqual([
        'Next card at 13:00',
        verdict,
        'Lima',
      ]);
    }
  );

  it('asks for the app once the cards have run out', () => {
    expect(listTexts(renderEntry('CardWidget', 2))).toContain(
      'Open Earnstile for more cards.'
    );
  });

  it.each(['WalletWidget', 'CardWidget'])(
    'renders %s as an icon after clear',
    async (name) => {
      await registerIosWidgets().clear();
      expect(renderEntry(name)).toMatchObject([{ type: 'ImageView' }]);
    }
  );
});

describe('focus Live Activity', () => {
  beforeEach(async () =>
    registerIosWidgets().publish(await createSnapshot({ focus: FOCUS }))
  );

  it('counts down to the end of the session', () => {
    const timer = renderActivityBanner('FocusActivity').find(
      ({ type, props }) => type === 'TextView' && props.timerInterval
    );
    expect(timer?.props).toMatchObject({
      countsDown: true,
      timerInterval: { lower: NOON, upper: FOCUS.endsAt },
    });
  });

  it('reports completion from the end of the session, without the app', () => {
    expect([...activities]).toMatchObject([{ staleDate: FOCUS.endsAt }]);
    expect(
      listTexts(renderActivityBanner('FocusActivity', { isStale: true }))
    ).toEqual(['Focus complete']);
  });

  it('updates the running activity instead of starting another', async () => {
    const endsAt = FOCUS.endsAt + MINUTE;
    await registerIosWidgets().publish(
      await createSnapshot({ focus: { ...FOCUS, endsAt } })
    );
    expect([...activities]).toMatchObject([{ staleDate: endsAt }]);
  });

  it('ends when the session is ended early', async () => {
    await registerIosWidgets().publish(
      await createSnapshot({ focus: { ...FOCUS, state: 'broken' } })
    );
    expect(activities.size).toBe(0);
  });
});
