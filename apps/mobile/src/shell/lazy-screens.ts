/**
 * Every screen except Welcome and Home, with the animation and gesture libraries
 * that they use. They are one module because Metro moves code that two dynamic
 * imports share into the start-up bundle.
 */
export { GestureHandlerRootView } from 'react-native-gesture-handler';
export { RestoreScreen } from '../features/backup/restore-screen';
export { CreateScreen } from '../features/create/create-screen';
export { CardEditorScreen } from '../features/decks/card-editor-screen';
export { DeckScreen } from '../features/decks/deck-screen';
export { DecksScreen } from '../features/decks/decks-screen';
export { DuelScreen } from '../features/duels/duel-screen';
export { DuelsScreen } from '../features/duels/duels-screen';
export { FocusScreen } from '../features/focus/focus-screen';
export { GateOverlay } from '../features/gate/gate-overlay';
export { LockScreen } from '../features/locks/editor/lock-screen';
export { LocksScreen } from '../features/locks/locks-screen';
export { PackScreen } from '../features/packs/pack-screen';
export { PacksScreen } from '../features/packs/packs-screen';
export { PaywallScreen } from '../features/pro/paywall-screen';
export { ReportScreen } from '../features/report/report-screen';
export { ReviewScreen } from '../features/review/review-screen';
export { StudyScreen } from '../features/round/study-screen';
export { CreditsScreen } from '../features/settings/credits/credits-screen';
export { LanguageScreen } from '../features/settings/language-screen';
export { PrivacyScreen } from '../features/settings/privacy-screen';
export { SettingsScreen } from '../features/settings/settings-screen';
export { LinkScreen } from '../features/share/link-screen';
export { ReceiveScreen } from '../features/share/receive-screen';
export { StatsScreen } from '../features/stats/stats-screen';
export { StubsScreen } from '../features/wallet/stubs-screen';
export { WalletScreen } from '../features/wallet/wallet-screen';
