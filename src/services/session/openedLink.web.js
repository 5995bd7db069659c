export const openedLink = () => window.location.href;
