import animals from './animals.json';
import howLifeWorks from './how-life-works.json';
import plants from './plants.json';

export const topics = [animals, plants, howLifeWorks];
