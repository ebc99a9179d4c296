import type { Dialogs } from '../../../src/platform/dialogs';

/** A `<dialog>` in the place of the system's alert. `pageStyle.ts` styles it. */
export const browserDialogs: Dialogs = {
  confirm: ({ title, message = '', confirmLabel, cancelLabel, isDestructive }) =>
    new Promise((resolve) => {
      const dialog = document.createElement('dialog');
      const form = createElement('form', { method: 'dialog' });
      form.append(
        createElement('h2', { textContent: title }),
        createElement('p', { textContent: message }),
        createElement('button', {
          textContent: confirmLabel,
          value: 'confirm',
          className: isDestructive ? 'destructive' : '',
        }),
        createElement('button', { textContent: cancelLabel, autofocus: true }),
      );
      dialog.role = 'alertdialog';
      dialog.append(form);
      dialog.addEventListener('close', () => {
        dialog.remove();
        resolve(dialog.returnValue === 'confirm');
      });
      document.body.append(dialog);
      dialog.showModal();
    }),
};

function createElement<Tag extends keyof HTMLElementTagNameMap>(
  tag: Tag,
  properties: Partial<HTMLElementTagNameMap[Tag]>,
): HTMLElement {
  return Object.assign(document.createElement(tag), properties);
}
