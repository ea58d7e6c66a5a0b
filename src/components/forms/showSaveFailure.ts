import { showToast } from '../common';

/** For a failed save that has no open form to show its error in. */
export function showSaveFailure({ message }: Error): void {
  showToast({ tone: 'poor', title: 'Couldn’t save that', message });
}
