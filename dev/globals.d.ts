import 'react-native';

declare global {
  /** Defined by the Vite configuration. */
  const LINK_HOST: string;

  // This project checks app and server modules together. The last declaration takes precedence,
  // and React Native's returns a number where the server expects Node's timer.
  function setTimeout(callback: () => void, delayMs: number): NodeJS.Timeout & number;
}
