import { createConfig } from '../support/config';

export default createConfig('apps/mobile/dist');
