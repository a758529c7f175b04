export { PaywallScreen as default } from '../src/features/pro/paywall-screen';
