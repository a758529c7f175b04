import { readSide } from './html';

it.each([
  ['a &lt; b &amp;&nbsp;c', 'a < b & c'],
  ['a < b', 'a < b'],
  ['un<b>believ</b>able <i> word </i> here', 'unbelievable word here'],
  ['<div>a</div><div>b<br></div>\n<ul><li>c<li>d</ul>', 'a\nb\nc\nd'],
  ['a<br><br><br>b', 'a\n\nb'],
  [
    '10<sup>2</sup> H<sub>2</sub>O e<sup>ix</sup> 1<sup>st</sup>',
    '10² H₂O e^(ix) 1st',
  ],
  ['carbon <sup>14</sup>C', 'carbon ¹⁴C'],
  ['<ruby>猫<rp>(</rp><rt>ねこ</rt><rp>)</rp></ruby>', '猫(ねこ)'],
  ['<table><tr><td>a<td>b<tr><td>c<td>d</table>', 'a | b\nc | d'],
  ['<pre>if a:\n  b</pre>', 'if a:\n  b'],
  [
    'a<script>b</script><style>c</style><p style="display: none">d</p><!-- e -->',
    'a',
  ],
  ['a [sound:a.mp3] [b]', 'a [b]'],
])('reads %j', (html, text) => {
  expect(readSide(html).text).toBe(text);
});

it('carries nothing over from a field that was left open', () => {
  readSide('<img src="a.png"><div hidden><script>x');
  expect(readSide('<b>cat</b>')).toEqual({
    text: 'cat',
    pictures: [],
    hasSound: false,
  });
});
