import type { CardContent } from '@earnstile/core';
import type { Locator, Page } from '@playwright/test';
import { Switches } from './switches';

const plain = (text: string) =>
  text.replace(/_{3,}/g, '_').replace(/\s+/g, ' ').trim();

/** A learner who knows every answer: reads the card shown and plays it. */
export class Player {
  /** Time between pointer down and pointer up when answering. */
  pressDurationMs = 0;

  private readonly known: CardContent[];

  /** Finds stored and built-in cards by itself; give it a duel's `cards`. */
  constructor(
    private readonly page: Page,
    cards: readonly CardContent[] = [],
    private readonly language = 'en'
  ) {
    this.known = [...cards];
  }

  get round(): Locator {
    return this.shown('round');
  }

  get summary(): Locator {
    return this.shown('summary');
  }

  passPause(): Promise<void> {
    return this.shown('continue').click();
  }

  /** From the pause to the first card. */
  async startRound(): Promise<void> {
    await this.shown('continue').or(this.shown('answer-round')).waitFor();
    if (await this.shown('continue').isVisible()) await this.passPause();
    await this.shown('answer-round').click();
  }

  async card(): Promise<CardContent> {
    const prompt = plain(
      (await this.round.getByTestId('prompt').textContent()) ?? ''
    );
    const screen = plain((await this.round.textContent()) ?? '');
    const fits = (card: CardContent) => {
      const offered = ['choice', 'picture'].includes(card.mode)
        ? [card.answer]
        : (card.pairs ?? []).map(({ left }) => left);
      return (
        plain(card.prompt) === prompt &&
        offered.every((text) => screen.includes(plain(text)))
      );
    };
    if (!this.known.some(fits)) await this.learn();
    const card = this.known.find(fits);
    if (!card) throw new Error(`No known card asks "${prompt}".`);
    return card;
  }

  /** Answers the card and stays on its feedback. */
  async give(right = true): Promise<CardContent> {
    const card = await this.card();
    const { round } = this;
    if (card.mode === 'match') {
      const pairs = card.pairs ?? [];
      const wrong = [{ left: pairs[0]!.left, right: pairs[1]!.right }];
      for (const pair of right ? pairs : wrong) {
        await this.tile('left', pair.left).click({
          delay: this.pressDurationMs,
        });
        await this.tile('right', pair.right).click({
          delay: this.pressDurationMs,
        });
      }
    } else if (card.mode === 'truefalse') {
      await round
        .getByTestId(`option-${(card.answer === 'true') === right}`)
        .click({ delay: this.pressDurationMs });
    } else if (card.mode === 'typed' || card.mode === 'gap') {
      await round.getByRole('textbox').fill(right ? card.answer : 'no idea');
      await round.getByRole('textbox').press('Enter');
    } else {
      const options = round.getByTestId('option');
      const labels = await options.evaluateAll((all) =>
        all.map((option) => option.lastChild?.textContent)
      );
      await options
        .nth(labels.findIndex((label) => (label === card.answer) === right))
        .click({ delay: this.pressDurationMs });
    }
    return card;
  }

  /** Answers the card and waits until it has gone. */
  async answer(right = true): Promise<CardContent> {
    const prompt = await this.round.getByTestId('prompt').elementHandle();
    const card = await this.give(right);
    if (!right) await this.round.getByRole('button').last().click();
    await prompt?.waitForElementState('hidden');
    return card;
  }

  /** Answers right until the round is over. Gives the cards it was shown. */
  async finishRound(): Promise<CardContent[]> {
    const shown: CardContent[] = [];
    do shown.push(await this.answer());
    while (await this.round.isVisible());
    return shown;
  }

  tile(side: 'left' | 'right', text: string): Locator {
    return this.round
      .getByTestId(`tile-${side}`)
      .and(
        this.page.getByRole('checkbox', {
          name: text,
          exact: true,
          disabled: false,
        })
      )
      .first();
  }

  private shown(testId: string): Locator {
    return this.page.getByTestId(testId).filter({ visible: true });
  }

  private async learn(): Promise<void> {
    const phone = new Switches(this.page);
    const { profile, collections } = await phone.snapshot();
    const deckIds = profile.rounds.flatMap(({ cardQueue }) =>
      cardQueue.map(({ deckId }) => deckId)
    );
    for (const deckId of new Set(deckIds)) {
      this.known.push(
        ...(collections[`cards/${deckId}`] ??
          (await phone.builtInCards(deckId, this.language)))
      );
    }
  }
}
