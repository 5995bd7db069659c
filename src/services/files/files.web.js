import { copyText } from './clipboard.js';

const DOWNLOAD_GRACE_MS = 60_000;

export async function shareFile({ name, type, text }) {
  const href = URL.createObjectURL(new Blob([text], { type }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_GRACE_MS);
}

export function erasePickedFiles() {}

export function eraseSharedFiles() {}

export async function shareText(text) {
  if (!navigator.share) {
    await copyText(text);
    return 'copied';
  }
  await navigator.share({ text }).catch((error) => error.name === 'AbortError' || Promise.reject(error));
  return 'shared';
}

export const pickFiles = () =>
  new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), { type: 'file', multiple: true, hidden: true });
    input.onchange = input.oncancel = () => {
      input.remove();
      resolve([...input.files]);
    };
    document.body.append(input);
    input.click();
  });
