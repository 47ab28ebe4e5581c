/** Neither function throws; a report is dropped when the service is absent or unreachable. */
export interface CrashReporter {
  setCollectionEnabled: (isEnabled: boolean) => void;
  /** Removes personal data from the message. Does nothing while collection is disabled. */
  recordError: (error: unknown) => void;
}
