export { StatsScreen as default } from '../../src/features/stats/stats-screen';
