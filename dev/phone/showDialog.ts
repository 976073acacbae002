/** Shows content in a modal dialog, in place of a system screen or a device. */
export function showDialog(
  title: string,
  content: Node | string,
): HTMLDialogElement {
  const dialog = document.createElement('dialog');
  dialog.append(
    Object.assign(document.createElement('h2'), {textContent: title}),
    typeof content === 'string'
      ? Object.assign(document.createElement('pre'), {textContent: content})
      : content,
    Object.assign(document.createElement('button'), {
      textContent: 'OK',
      onclick: () => dialog.close(),
    }),
  );
  dialog.addEventListener('close', () => dialog.remove());
  document.body.append(dialog);
  dialog.showModal();
  dialog.scrollTop = 0;
  return dialog;
}
