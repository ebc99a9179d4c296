/** Records unexpected errors in the device's own log. Nothing leaves the device. */
export interface ErrorLog {
  logError(error: unknown): void;
}

export const consoleErrorLog: ErrorLog = {
  logError: (error) => console.error(error),
};
