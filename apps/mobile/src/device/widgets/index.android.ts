export { registerAndroidWidgets as registerWidgets } from './android/register-android-widgets';
