export interface Confirmation {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel: string;
  isDestructive: boolean;
}

export interface Dialogs {
  /** Resolves to `true` when the maker chooses `confirmLabel`. */
  confirm(confirmation: Confirmation): Promise<boolean>;
}
