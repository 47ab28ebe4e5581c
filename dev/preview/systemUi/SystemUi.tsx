import { useEffect } from 'react';
import { useColorScheme } from 'react-native';
import { useStore } from 'zustand';

import markUrl from '../../../mobile/src/assets/mark.svg';
import { bannerStore, dismissBanner } from '../device/banners';
import type { Banner } from '../device/banners';
import { deviceStore } from '../device/deviceState';

function BannerView({ banner }: { banner: Banner }) {
  function handleClick() {
    dismissBanner(banner);
    banner.onPress?.();
  }

  return (
    <button className="banner" onClick={handleClick}>
      <img className="app-icon" src={markUrl} alt="" />
      <span>
        <strong>{banner.title}</strong>
        {banner.body}
      </span>
    </button>
  );
}

function HomeScreen() {
  return (
    <div className="fill home-screen">
      <button onClick={() => deviceStore.setState({ isInForeground: true })}>
        <img className="app-icon" src={markUrl} alt="" />
        Nabura
      </button>
    </div>
  );
}

/** What the operating system draws over the app. */
export function SystemUi() {
  const colorScheme = useColorScheme();
  const isInForeground = useStore(deviceStore, state => state.isInForeground);
  const { banners } = useStore(bannerStore);

  useEffect(() => {
    document.documentElement.style.colorScheme = colorScheme === 'dark' ? 'dark' : 'light';
  }, [colorScheme]);

  return (
    <>
      {!isInForeground && <HomeScreen />}
      <div className="status-bar" aria-hidden>
        9:41
      </div>
      <div className="banners">
        {banners.map(banner => (
          <BannerView key={banner.id} banner={banner} />
        ))}
      </div>
      <div className="home-bar" />
    </>
  );
}
