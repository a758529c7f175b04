import { isPair, shuffle } from '@earnstile/core';
import { Box, Text } from '@earnstile/ui';
import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { View } from 'react-native';
import { joinWithDots } from '../../../shell/locale';
import { useHaptics } from '../../../shell/use-haptics';
import { useServices } from '../../../store';
import { answerTile, type TileState } from './answer-tile';
import { CardFace } from './card-face';
import { MatchTile, type Point } from './match-tile';
import type { ModeProps } from './mode';
import { VerdictIcon } from './verdict-icon';

const SIDES = ['left', 'right'] as const;

interface Tile {
  side: (typeof SIDES)[number];
  text: string;
}

function holds(view: View | null | undefined, { x, y }: Point): boolean {
  const box = view?.getBoundingClientRect();
  return (
    !!box && x >= box.left && x <= box.right && y >= box.top && y <= box.bottom
  );
}

/** Two columns to pair up, by a drag or by two taps. One wrong pair is the miss. */
export function MatchMode({
  deck: _deck,
  onAnswer,
  ...face
}: ModeProps): ReactNode {
  const { t } = useTranslation();
  const { random } = useServices();
  const feel = useHaptics();
  const { verdict } = face;
  const pairs = face.card.pairs ?? [];
  const [tiles] = useState(() =>
    SIDES.flatMap((side) =>
      shuffle(pairs, random).map((pair): Tile => ({ side, text: pair[side] }))
    )
  );
  const [selected, setSelected] = useState<Tile | null>(null);
  const [matched, setMatched] = useState<Tile[]>([]);
  const views = useRef(new Map<Tile, View | null>());

  const join = (one: Tile, other: Tile): void => {
    const [left, right] =
      one.side === 'left' ? [one.text, other.text] : [other.text, one.text];
    setSelected(null);
    if (!isPair(pairs, { left, right }))
      onAnswer({ right: false, picked: joinWithDots(left, right) });
    else if (matched.length + 2 === tiles.length) onAnswer({ right: true });
    else {
      feel('tick');
      setMatched([...matched, one, other]);
    }
  };
  const press = (tile: Tile): void => {
    if (selected && selected.side !== tile.side) join(selected, tile);
    else setSelected(selected === tile ? null : tile);
  };
  const drop = (tile: Tile, point: Point): void => {
    const under = tiles.find(
      (other) =>
        other.side !== tile.side &&
        !matched.includes(other) &&
        holds(views.current.get(other), point)
    );
    if (under) join(tile, under);
    else setSelected(null);
  };
  const stateOf = (tile: Tile): TileState => {
    if (verdict || matched.includes(tile)) return 'right';
    return tile === selected ? 'selected' : 'idle';
  };

  return (
    <Box tw="grow gap-3">
      <CardFace {...face} task={t('round.task.match')} />
      {verdict?.right === false ? (
        <Box
          tw={answerTile({
            state: 'wrong',
            className: 'flex-row gap-3 px-3.5',
          })}
        >
          <VerdictIcon right={false} />
          <Text variant="strong" tw="flex-1">
            {verdict.picked}
          </Text>
        </Box>
      ) : (
        <>
          <Box tw="flex-row gap-4">
            {SIDES.map((side) => (
              <Box
                key={side}
                role="group"
                tw={`flex-1 gap-2.5 ${selected?.side === side ? 'z-10' : ''}`}
              >
                {tiles.map(
                  (tile, index) =>
                    tile.side === side && (
                      <MatchTile
                        key={index}
                        ref={(view) => void views.current.set(tile, view)}
                        testID={`tile-${side}`}
                        text={tile.text}
                        state={stateOf(tile)}
                        onPress={() => press(tile)}
                        onLift={() => setSelected(tile)}
                        onDrop={(point) => drop(tile, point)}
                      />
                    )
                )}
              </Box>
            ))}
          </Box>
          <Text variant="detail" color="muted" tw="text-center">
            {t('round.matchHow')}
          </Text>
        </>
      )}
    </Box>
  );
}
