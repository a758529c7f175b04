export { registerIosWidgets as registerWidgets } from './ios/register-ios-widgets';
