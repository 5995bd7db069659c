// An installed app carries its own code.
export function keepWatchOffline() {}
