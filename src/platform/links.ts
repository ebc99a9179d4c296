export interface Links {
  /** Opens `url` in the system's app for its scheme. Rejects when the device has no such app. */
  openUrl(url: string): Promise<void>;
  /** Opens this app's page in the system settings. */
  openAppSettings(): Promise<void>;
}
