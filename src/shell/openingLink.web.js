// The address bar holds the link through sign-in and onboarding.
export const linkOptions = () => ({ prefixes: [] });

export const forgetOpeningLink = () => window.history.replaceState(null, '', '/');
