export const PREVIEW_PORT = Number(process.env.E2E_PORT ?? 8100);
export const SERVER_PORT = PREVIEW_PORT + 1;
export const SERVER_URL = `http://localhost:${SERVER_PORT}`;
