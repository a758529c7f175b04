import { firstPages, pagesIn } from './page-range';

test.each([
  ['2', ' 4 ', [2, 3, 4]],
  ['300', '300', [300]],
  ['٩', '۱۰', [9, 10]],
  ['१९', '２０', [19, 20]],
  ['0', '4', 'outside'],
  ['', '4', 'outside'],
  ['5', '4', 'outside'],
  ['1', '2.5', 'outside'],
  ['299', '301', 'outside'],
  ['1', '51', 'too-many-pages'],
])('pages "%s" to "%s" of 300 are %j', (from, to, expected) => {
  expect(pagesIn({ from, to }, 300)).toEqual(expected);
});

test('a short file starts with all its pages chosen, a book with ten', () => {
  expect(pagesIn(firstPages(3), 3)).toEqual([1, 2, 3]);
  expect(pagesIn(firstPages(300), 300)).toHaveLength(10);
});
