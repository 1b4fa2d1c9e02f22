import type { AdBanner, AdProvider } from './ads';
import { Listeners } from './listeners';

/** An empty banner, which can be made slow or made to fail. */
export class LocalAds implements AdProvider {
  delayMs = 0;
  refuses = false;
  private readonly errors = new Listeners<Error>();

  isReady(): boolean {
    return true;
  }

  async showBanner(): Promise<AdBanner> {
    await new Promise((resolve) => setTimeout(resolve, this.delayMs));
    if (this.refuses) throw new Error('The ad was refused.');
    return { height: 50, view: null };
  }

  onError(listener: (error: Error) => void): () => void {
    return this.errors.add(listener);
  }

  fail(): void {
    this.errors.emit(new Error('The ad failed.'));
  }
}
