import type { Confirmation, Dialogs } from '../../src/platform/dialogs';

export class FakeDialogs implements Dialogs {
  /** The dialog that is waiting for an answer. */
  openDialog: Confirmation | null = null;

  private resolveDialog: (isConfirmed: boolean) => void = () => undefined;

  confirm(confirmation: Confirmation): Promise<boolean> {
    this.openDialog = confirmation;
    return new Promise((resolve) => {
      this.resolveDialog = resolve;
    });
  }

  pressButton(label: string): void {
    const { confirmLabel, cancelLabel } = this.openDialog ?? {};
    if (label !== confirmLabel && label !== cancelLabel) {
      throw new Error(`label must be "${confirmLabel}" or "${cancelLabel}", received "${label}"`);
    }
    this.openDialog = null;
    this.resolveDialog(label === confirmLabel);
  }
}
