/** Stored JSON, or null when there is none or it is damaged. */
export function parseStored(text) {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}
