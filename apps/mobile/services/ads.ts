export interface BannerAd {
  text: string;
  actionLabel: string;
}

export interface AdProvider {
  /** Rejects when no banner is available. */
  loadBanner(): Promise<BannerAd>;
}

/** The app has no ad network, so the banner advertises its own premium plans. */
export const premiumAdProvider: AdProvider = {
  loadBanner: async () => ({ text: 'Unlock every topic and mock exam', actionLabel: 'See plans' }),
};
