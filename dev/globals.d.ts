/** Defined by the Vite configuration. */
declare const LINK_HOST: string;

// This project checks app and server modules together. Unless this overload is loaded first, React
// Native's, which returns a number, takes precedence over Node's in the server's files.
declare function setTimeout(callback: () => void, delayMs: number): NodeJS.Timeout;
