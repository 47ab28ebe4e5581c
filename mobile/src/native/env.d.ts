/** react-native-dotenv replaces these imports with the values in mobile/.env. */
declare module '@env' {
  export const NABURA_API_URL: string | undefined;
  export const NABURA_LINK_HOST: string | undefined;
  export const NABURA_MAPBOX_TOKEN: string | undefined;
}
