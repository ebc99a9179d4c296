/** Opens the browser's file chooser. Resolves to no files when it is cancelled. */
export async function chooseFiles(options: {
  accept?: string;
  multiple: boolean;
}): Promise<File[]> {
  const input = Object.assign(document.createElement('input'), { type: 'file', ...options });
  await new Promise((resolve) => {
    input.addEventListener('change', resolve);
    input.addEventListener('cancel', resolve);
    input.click();
  });
  return Array.from(input.files ?? []);
}
