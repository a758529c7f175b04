export { CreditsScreen as default } from '../../src/features/settings/credits/credits-screen';
