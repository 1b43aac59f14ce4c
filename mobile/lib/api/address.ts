/** Where the API is. The web build leaves it empty, and so talks to its own origin. */
export const SERVER_ADDRESS: string = (process.env.EXPO_PUBLIC_API_URL ?? '').replace(/\/+$/, '');
