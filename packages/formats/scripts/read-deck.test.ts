import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const directory = mkdtempSync(path.join(tmpdir(), 'read-deck-'));
afterAll(() => rmSync(directory, { recursive: true }));

function runReadDeck(csv: string) {
  const csvPath = path.join(directory, 'deck.csv');
  writeFileSync(csvPath, csv);
  const scriptPath = path.join(__dirname, 'read-deck.ts');
  return spawnSync(process.execPath, ['--import', 'tsx', scriptPath, csvPath], {
    encoding: 'utf8',
  });
}

it('prints every card in file order, including flagged cards', () => {
  const { status, stdout } = runReadDeck('cat,gato\ndog,');
  expect(status).toBe(0);
  expect(JSON.parse(stdout)).toEqual({
    cards: [
      { mode: 'typed', prompt: 'cat', answer: 'gato', problems: [] },
      { mode: 'typed', prompt: 'dog', answer: '', problems: ['no-answer'] },
    ],
  });
});

it('prints a refusal to standard error and exits with status 2', () => {
  expect(runReadDeck('')).toMatchObject({
    status: 2,
    stdout: '',
    stderr: expect.stringContaining('The file is empty'),
  });
});
