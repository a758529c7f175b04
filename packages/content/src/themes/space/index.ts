import moonAndSpaceflight from './moon-and-spaceflight.json';
import planets from './planets.json';
import stars from './stars.json';

export const topics = [planets, stars, moonAndSpaceflight];
