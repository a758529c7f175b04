import { palettes, type ColorName } from '@earnstile/ui/tokens';
import type { CSSProperties } from 'react';
import './widgets.css';

/** The app's colour tokens as CSS variables, such as `--widget-card`. */
export const WIDGET_COLORS: CSSProperties = Object.fromEntries(
  (Object.keys(palettes.light) as ColorName[]).map((name) => [
    `--widget-${name}`,
    `light-dark(${palettes.light[name]}, ${palettes.dark[name]})`,
  ])
);
