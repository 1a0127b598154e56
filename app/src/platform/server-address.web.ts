/** The web app is served by its own server. */
export const SERVER_ADDRESS: string = window.location.origin;
