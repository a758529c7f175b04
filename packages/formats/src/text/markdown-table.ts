import { isFilled, NamedTable, type Table } from '../table/table';
import type { Pacer } from '../work';
import { lineStart, withoutMarkdown } from './lines';

/** The line of dashes under a header. */
const RULER = /^(?=[^|\n]*\|)(?=[^-\n]*-+[ :]*\|[ :]*-)[-|: \t]+$/m;

export function markdownTableStart(text: string): number {
  const ruler = text.includes('|') ? text.search(RULER) : -1;
  return ruler > 0 ? lineStart(text, ruler - 1) : -1;
}

function cellsOf(line: string): string[] {
  return line
    .replace(/^\||(?<!\\)\|$/g, '')
    .split(/(?<!\\)\|/)
    .map((cell) => {
      const text = cell.trim().replace(/\\([|_])/g, '$1');
      return withoutMarkdown(
        text.replace(/(?<=[^`])<br ?\/?>(?=[^`])/gi, '\n')
      );
    });
}

/** Names are how the columns of several tables meet, so none may repeat. */
function headerOf(line: string): string[] {
  return cellsOf(line).map((name, at, names) =>
    name && names.indexOf(name) === at ? name : `${name} ${at + 1}`.trim()
  );
}

/** Every table in a text, as one. The rest is set aside. */
export async function readMarkdownTables(
  text: string,
  pacer: Pacer
): Promise<Table> {
  const table = new NamedTable();
  const lines = text.trimEnd().split('\n');
  let header: string[] | null = null;
  let isBoxed = false;

  await pacer.each(lines, 1, (raw, index) => {
    const line = raw.trim();
    if (line === '' || RULER.test(line)) return;
    if (RULER.test(lines[index + 1] ?? '')) {
      header = headerOf(line);
      isBoxed = line.endsWith('|');
      table.skip(index + 1, line);
    } else if (header && line.includes('|')) {
      const cells = cellsOf(line);
      if (!cells.some(isFilled)) return;
      cells.push(cells.splice(header.length - 1).join('|'));
      const isLast = !lines[index + 1]?.includes('|');
      table.add(
        header.map((name, at) => [name, cells[at] ?? '']),
        { line: index + 1, cutOff: isLast && isBoxed && !line.endsWith('|') }
      );
    } else {
      if (!isBoxed) header = null;
      table.skip(index + 1, line);
    }
  });
  return table;
}
