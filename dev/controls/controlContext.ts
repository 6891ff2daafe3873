import type { Services } from '../../src/services/createServices';
import type { DeviceStore } from '../device/deviceStore';
import type { DevApi } from '../serverApi/devApi';
import type { StandIns } from '../standIns/createStandIns';

export interface ControlContext {
  device: DeviceStore;
  devApi: DevApi;
  services: Services;
  standIns: StandIns;
}
