import type { Widgets } from '../../src/services';
import {
  createSnapshot,
  NEXT_CARD,
  NOON,
  NOON_CARD,
  RIGHT_INDEX,
  WRONG_INDEX,
} from '../widgets/snapshot';

interface WidgetsHarness {
  /** Starts the app. What the widgets have stored survives a restart. */
  start(): Widgets;
  /** Taps a choice of `NOON_CARD` at `NOON`. */
  tapChoice(choiceIndex: number): Promise<void> | void;
}

const RIGHT_ANSWER = {
  key: NOON_CARD.key,
  deckId: 'capitals',
  cardId: 'peru',
  right: true,
  answeredAt: NOON,
};

/** The behaviour required of every `Widgets`. Storage must be empty at each test's start. */
export function testWidgetsContract({ start, tapChoice }: WidgetsHarness) {
  describe('Widgets contract', () => {
    let widgets: Widgets;

    beforeEach(async () => {
      widgets = start();
      await widgets.publish(await createSnapshot());
    });

    it('returns the published cards after a restart', async () => {
      expect(await start().readCards()).toEqual([NOON_CARD, NEXT_CARD]);
    });

    it('keeps an answer in the inbox across reads and a restart', async () => {
      await tapChoice(RIGHT_INDEX);
      await widgets.readInbox();
      expect(await start().readInbox()).toEqual([RIGHT_ANSWER]);
    });

    it('keeps only the first answer to a card', async () => {
      await Promise.all([tapChoice(WRONG_INDEX), tapChoice(RIGHT_INDEX)]);
      expect(await widgets.readInbox()).toEqual([
        { ...RIGHT_ANSWER, right: false },
      ]);
    });

    it('keeps an unapplied answer whose card is no longer published', async () => {
      await tapChoice(RIGHT_INDEX);
      await widgets.publish(await createSnapshot({}, [NEXT_CARD]));
      expect(await widgets.readInbox()).toEqual([RIGHT_ANSWER]);
    });

    it('accepts no second answer once the first is applied', async () => {
      await tapChoice(RIGHT_INDEX);
      await widgets.publish(
        await createSnapshot({ widgetAnswers: [NOON_CARD.key] })
      );
      await tapChoice(WRONG_INDEX);
      expect(await widgets.readInbox()).toEqual([RIGHT_ANSWER]);
    });

    it('removes an applied answer whose card is no longer published', async () => {
      await tapChoice(RIGHT_INDEX);
      await widgets.publish(
        await createSnapshot({ widgetAnswers: [NOON_CARD.key] }, [NEXT_CARD])
      );
      expect(await widgets.readInbox()).toEqual([]);
    });

    it('notifies a subscriber of an answer', async () => {
      const listener = jest.fn();
      widgets.subscribe(listener);
      await tapChoice(RIGHT_INDEX);
      expect(listener).toHaveBeenCalledTimes(1);
    });

    it('does not notify after unsubscribing', async () => {
      const listener = jest.fn();
      const unsubscribe = widgets.subscribe(listener);
      unsubscribe();
      await tapChoice(RIGHT_INDEX);
      expect(listener).not.toHaveBeenCalled();
    });

    it('clears the cards and the inbox', async () => {
      await tapChoice(RIGHT_INDEX);
      await widgets.clear();
      expect(await widgets.readCards()).toEqual([]);
      expect(await widgets.readInbox()).toEqual([]);
    });
  });
}
