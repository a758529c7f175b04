import { useFocusNotice } from '../features/focus/use-focus-notice';
import { useFreshEntitlement } from '../features/pro/use-fresh-entitlement';
import { useReportNotice } from '../features/report/use-report-notice';
import { useWidgetSync } from '../features/widgets/use-widget-sync';

/** Keeps the world outside the app in step with it, whichever screen shows. */
export function Effects(): null {
  useFreshEntitlement();
  useFocusNotice();
  useReportNotice();
  useWidgetSync();
  return null;
}
