declare module '@env' {
  export const AIRNOOK_SERVER_URL: string | undefined;
}
