import { API_URL } from '../environment';
import { createDevApi } from '../serverApi/devApi';
import { createStaffApi } from '../serverApi/staffApi';

export const devApi = createDevApi(API_URL);
export const staffApi = createStaffApi(API_URL);
