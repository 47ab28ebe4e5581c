import { createStore } from 'zustand/vanilla';

const BANNER_DURATION_MS = 6000;

export interface Banner {
  id: string;
  title: string;
  body: string;
  onPress?: () => void;
}

export const bannerStore = createStore<{ banners: Banner[] }>(() => ({ banners: [] }));

export function dismissBanner(banner: Banner): void {
  bannerStore.setState(({ banners }) => ({ banners: banners.filter(other => other !== banner) }));
}

/** Shows a system banner over the app. It replaces a banner with the same id. */
export function showBanner(banner: Banner): void {
  bannerStore.setState(({ banners }) => ({
    banners: [...banners.filter(other => other.id !== banner.id), banner],
  }));
  setTimeout(() => dismissBanner(banner), BANNER_DURATION_MS);
}
