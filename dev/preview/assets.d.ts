// `vite/client` is not used, because its `*.png` declaration conflicts with the app's.
declare module '*.css';

declare module '*.svg' {
  const url: string;
  export default url;
}

declare module '*?worker&url' {
  const url: string;
  export default url;
}
