import type { Links } from '../../src/platform/links';

export class FakeLinks implements Links {
  readonly openedUrls: string[] = [];
  canOpenUrls = true;

  async openUrl(url: string): Promise<void> {
    if (!this.canOpenUrls) throw new Error(`no application handles url ${url}`);
    this.openedUrls.push(url);
  }

  async openAppSettings(): Promise<void> {
    this.openedUrls.push('app-settings:');
  }
}
