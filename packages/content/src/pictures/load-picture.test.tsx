import { render, screen } from '@testing-library/react-native';
import { SvgXml } from 'react-native-svg';
import { pictures } from './generated/pictures';
import { loadPicture } from './load-picture';

/** SvgXml silently drops other elements, and ignores style sheets. */
const DRAWABLE =
  /^<(svg|g|defs|use|clipPath|path|rect|circle|ellipse|linearGradient|radialGradient|stop)$/;

it.each([...pictures.keys()])('draws %s on a phone', async (name) => {
  const xml = (await loadPicture(`bundled:${name}`)) ?? '';
  const onError = jest.fn();
  render(<SvgXml xml={xml} width={120} height={120} onError={onError} />);

  expect(onError).not.toHaveBeenCalled();
  expect(JSON.stringify(screen.toJSON())).toMatch(/RNSVG(Path|Circle|Rect)/);
  expect(xml.match(/<\w+/g)?.filter((tag) => !DRAWABLE.test(tag))).toEqual([]);
});

it.each(['bundled:unknown', 'bundled:constructor', 'flag-jp', 'photo.jpg'])(
  'has no picture for %s',
  async (imageUri) => {
    expect(await loadPicture(imageUri)).toBeNull();
  }
);
