import { DAY, HOUR } from '@earnstile/core';
import { palettes } from '@earnstile/ui/tokens';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { Resvg } from '@resvg/resvg-js';
import { AppRegistry } from 'react-native';
import { listConfiguredWidgets } from '../../../../test/widgets/app-config';
import { testWidgetsContract } from '../../../../test/contracts/widgets-contract';
import {
  createSnapshot,
  NOON,
  NOON_CARD,
  RIGHT_INDEX,
} from '../../../../test/widgets/snapshot';
import type { Widgets } from '../../../services';
import { ANSWER_ACTION } from './card-widget';
import { registerAndroidWidgets } from './register-android-widgets';

interface TreeNode {
  props: Record<string, unknown>;
  children?: TreeNode[];
}

const mockSize = { width: 300, height: 160 };
const mockTrees = new Map<string, Record<'light' | 'dark', TreeNode>>();

// Replaces only the Java module: the library still builds and validates the trees.
jest.mock('react-native-android-widget/lib/commonjs/AndroidWidget', () => ({
  AndroidWidget: {
    getWidgetInfo: async (widgetName: string) => [{ widgetName, ...mockSize }],
    drawWidgetById: (trees: never, widgetName: string) =>
      mockTrees.set(widgetName, trees),
  },
}));

const registerHeadlessTask = jest
  .spyOn(AppRegistry, 'registerHeadlessTask')
  .mockImplementation();

function runTask(
  widgetName: string,
  fields: object = { widgetAction: 'WIDGET_UPDATE' }
) {
  const [, getTask] = registerHeadlessTask.mock.lastCall!;
  return getTask()({ widgetName, ...mockSize, ...fields });
}

function sendClick({ clickAction, clickActionData }: TreeNode['props']) {
  return runTask('CardWidget', {
    widgetAction: 'WIDGET_CLICK',
    clickAction,
    clickActionData: JSON.stringify(clickActionData),
  });
}

const tapChoice = (choiceIndex: number, key = NOON_CARD.key) =>
  sendClick({
    clickAction: ANSWER_ACTION,
    clickActionData: { key, choiceIndex },
  });
const setTime = (at: number) => jest.spyOn(Date, 'now').mockReturnValue(at);
const flattenTree = (node: TreeNode): TreeNode[] => [
  node,
  ...(node.children ?? []).flatMap(flattenTree),
];
const listProps = (widgetName: string, scheme: 'light' | 'dark' = 'light') =>
  flattenTree(mockTrees.get(widgetName)![scheme]).map(({ props }) => props);
const getText = (widgetName: string) =>
  listProps(widgetName)
    .flatMap(({ text }) => text ?? [])
    .join('|');
const getTicketSvg = (widgetName: string, scheme?: 'dark') =>
  listProps(widgetName, scheme).find(({ svgString }) => svgString)!
    .svgString as string;

beforeEach(async () => {
  await AsyncStorage.clear();
  mockTrees.clear();
  setTime(NOON);
});

testWidgetsContract({ start: registerAndroidWidgets, tapChoice });

describe('widget trees', () => {
  let widgets: Widgets;

  beforeEach(async () => {
    widgets = registerAndroidWidgets();
    await widgets.publish(await createSnapshot());
  });

  it('draws the widgets that app.json declares', () => {
    expect([...mockTrees.keys()].sort()).toEqual(
      listConfiguredWidgets('react-native-android-widget')
    );
  });

  it.each([
    ['WalletWidget', 'Wallet|20|min|0 min earned today'],
    ['StreakWidget', 'Streak|6|days|M|T|W|T|F|S|S'],
    ['CardWidget', 'Card of the hour|Capital of Peru?|Capitals|Oslo|Lima|Rome'],
  ])('draws %s', (widgetName, expected) => {
    expect(getText(widgetName)).toBe(expected);
  });

  it.each([
    ['WalletWidget', 'Wallet 20 min'],
    ['StreakWidget', '6-day streak'],
  ])(
    'makes %s one labelled button that opens the app',
    (widgetName, accessibilityLabel) => {
      expect(listProps(widgetName)[0]).toMatchObject({
        clickAction: 'OPEN_APP',
        accessibilityLabel,
      });
    }
  );

  it.each([
    ['Lima', 'Right: +1 min'],
    ['Oslo', 'The answer is'],
  ])('shows the verdict after a tap on %s', async (choice, verdict) => {
    await sendClick(
      listProps('CardWidget').find(
        ({ accessibilityLabel }) => accessibilityLabel === choice
      )!
    );
    expect(getText('CardWidget')).toBe(
      `Card of the hour|Capital of Peru?|Next card at 13:00|${verdict}|Lima`
    );
  });

  it.each([
    ['CardWidget', HOUR, 'Capital of Ghana?'],
    ['CardWidget', DAY, 'Open Earnstile for more cards.'],
    ['StreakWidget', 3 * DAY, 'Streak|0|days'],
  ])(
    'advances %s by %i ms on a periodic update',
    async (widgetName, elapsed, expected) => {
      setTime(NOON + elapsed);
      await runTask(widgetName);
      expect(getText(widgetName)).toContain(expected);
    }
  );

  it("accepts an answer to last hour's card while it is still drawn", async () => {
    setTime(NOON + HOUR);
    await tapChoice(RIGHT_INDEX);
    expect(getText('CardWidget')).toContain('Right: +1 min|Lima');
  });

  it('ignores a tap on a card that is not published', async () => {
    await tapChoice(RIGHT_INDEX, 'unknown-key');
    expect(await widgets.readInbox()).toEqual([]);
  });

  it('mirrors rows in a right-to-left language', async () => {
    await widgets.publish({ ...(await createSnapshot()), rtl: true });
    expect(getText('StreakWidget')).toBe('Streak|days|6|S|S|F|T|W|T|M');
  });

  it('draws a dark version', () => {
    expect(getTicketSvg('CardWidget', 'dark')).toContain(palettes.dark.card);
  });

  it.each([
    ['WalletWidget', { x: 3, y: 108 }],
    ['CardWidget', { x: 168, y: 156 }],
  ])('cuts a transparent notch into the ticket of %s', (widgetName, notch) => {
    const { pixels, width } = new Resvg(getTicketSvg(widgetName), {
      font: { loadSystemFonts: false },
    }).render();
    const getAlpha = ({ x, y }: typeof notch) =>
      pixels[(y * width + x) * 4 + 3];
    expect(getAlpha(notch)).toBe(0);
    expect(getAlpha({ x: 40, y: 40 })).toBe(255);
  });

  it('draws only the logo for a snapshot in another format', async () => {
    await AsyncStorage.setItem('widgets:snapshot', '{"wallet":20}');
    await runTask('WalletWidget');
    expect(getText('WalletWidget')).toBe('');
    expect(listProps('WalletWidget')[0]).toMatchObject({
      clickAction: 'OPEN_APP',
    });
  });

  it('leaves no text or storage key after clear', async () => {
    await widgets.clear();
    expect(getText('CardWidget')).toBe('');
    expect(await AsyncStorage.getAllKeys()).toEqual([]);
  });
});
