/** Reads the development settings from the environment. The defaults match server/dev's. */
export function readSettings() {
  const {
    PORT = '8080',
    METRO_PORT = '8081',
    PREVIEW_PORT = '5173',
    PUBLIC_URL = `http://localhost:${PORT}`,
    DATABASE_URL = 'postgres://postgres@127.0.0.1:5432/chalkline_dev?sslmode=disable',
    REDIS_URL = 'redis://127.0.0.1:6379',
  } = process.env;
  return {
    serverPort: Number(PORT),
    metroPort: Number(METRO_PORT),
    previewPort: Number(PREVIEW_PORT),
    serverUrl: PUBLIC_URL,
    databaseUrl: DATABASE_URL,
    redisUrl: REDIS_URL,
  };
}
