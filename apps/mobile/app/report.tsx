export { ReportScreen as default } from '../src/features/report/report-screen';
