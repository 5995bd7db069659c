// In a browser the server is the one that served the page.
export const CAN_CHOOSE_SERVER = false;

export const readServerAddress = async () => window.location.origin;

export const rememberServerAddress = async () => {};
