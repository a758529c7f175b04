export { CreateScreen as default } from '../src/features/create/create-screen';
