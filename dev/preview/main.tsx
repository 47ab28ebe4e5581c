import { App } from '../../mobile/src/App';
import { deviceControls } from './device/deviceControls';
import { createStateSubscription, deviceStore } from './device/deviceState';
import { applyPendingSignIn } from './device/pendingSignIn';
import { createPreviewPlatform } from './platform/createPreviewPlatform';
import { applyFontScale } from './platform/fontScaling';
import { DeviceHttpRequest } from './platform/network';
import { completeReactNativeApis } from './platform/reactNativeApis';
import { renderRoot } from './renderRoot';
import { SystemUi } from './systemUi/SystemUi';

const LARGE_FONT_SCALE = 2;

/** A phone has its fonts before the first layout, and the map draws each glyph only once. */
const FONTS = [
  '1em Comfortaa-Bold',
  '1em Ionicons',
  '1em Roboto',
  '500 1em Roboto',
  '700 1em Roboto',
];

window.device = deviceControls;
window.XMLHttpRequest = DeviceHttpRequest;
completeReactNativeApis();

if (deviceStore.getState().hasLargeText) {
  applyFontScale(LARGE_FONT_SCALE);
}
createStateSubscription('hasLargeText')(deviceControls.restartApp);

const platform = createPreviewPlatform();
await applyPendingSignIn(platform);
await Promise.all(FONTS.map(font => document.fonts.load(font)));

renderRoot('system-ui', <SystemUi />);
renderRoot('app', <App platform={platform} />);
