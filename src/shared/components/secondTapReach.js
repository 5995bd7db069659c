/** A tap this soon after another, and this near it, is the rest of a double tap. */
export const SECOND_TAP = { ms: 450, px: 24 };
