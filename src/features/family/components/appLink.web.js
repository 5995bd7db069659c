// A browser cannot know whether there is an installed app, so it offers the server's own address alone.
export const appLink = () => null;
