import ancient from './ancient.json';
import middleCenturies from './middle-centuries.json';
import modern from './modern.json';

export const topics = [ancient, middleCenturies, modern];
