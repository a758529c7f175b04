export { StudyScreen as default } from '../src/features/round/study-screen';
