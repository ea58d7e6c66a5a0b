import { showToast } from '../common';

/** For a control that saves at once, and so has no form to show the error in. */
export function showSaveFailure({ message }: Error): void {
  showToast({ tone: 'poor', title: 'Couldn’t save that', message });
}
