import App from '../App';
import { createServices } from '../src/services/createServices';
import { SECOND_MS } from '../src/utils/time';
import { createControls } from './controls/createControls';
import { createDeviceStore } from './device/deviceStore';
import { SystemUi } from './device/SystemUi';
import { installTextScale } from './device/textScale';
import { installWallClock } from './device/wallClock';
import {
  API_URL,
  PREVIEW_READY_EVENT,
  STATUS_BAR_PARAMETER,
} from './environment';
import { renderInto } from './renderInto';
import { createDevApi } from './serverApi/devApi';
import { createStandIns } from './standIns/createStandIns';

const device = createDeviceStore();
const devApi = createDevApi(API_URL);
const hasStatusBar = new URLSearchParams(window.location.search).has(
  STATUS_BAR_PARAMETER,
);

// The app also starts while the server is down, on the real time.
const { offsetSeconds } = await devApi
  .getClock()
  .catch(() => ({ offsetSeconds: 0 }));
device.setState({ clockOffsetMs: offsetSeconds * SECOND_MS });
installWallClock(device);

const standIns = createStandIns(device, API_URL);
const services = createServices(standIns);

installTextScale(device);
document.documentElement.classList.toggle('has-status-bar', hasStatusBar);
renderInto('root', <App services={services} />);
renderInto(
  'system-ui',
  <SystemUi
    device={device}
    hasStatusBar={hasStatusBar}
    onOpenNotification={standIns.localNotifications.openNotification}
  />,
);

await services.ready;
window.previewControls = createControls({ device, devApi, services, standIns });
window.frameElement?.dispatchEvent(new Event(PREVIEW_READY_EVENT));
