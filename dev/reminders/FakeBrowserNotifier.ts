import { FakeNotifier } from '../../test/fakes/FakeNotifier';
import { isPermissionDenied } from '../devSettings';

/** A notifier whose permission follows the dev menu's switch. */
export class FakeBrowserNotifier extends FakeNotifier {
  override async hasPermission() {
    return !isPermissionDenied('notifications');
  }
}
