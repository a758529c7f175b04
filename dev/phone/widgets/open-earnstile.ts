import { foreground } from '../../services';
import { APP_IDS } from '../../stand-ins/app-ids';

export function openEarnstile(): void {
  foreground.setState({ front: APP_IDS.Earnstile });
}
