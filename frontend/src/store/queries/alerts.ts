import type { Device, Island, UnheardStore } from '@food-delivery/domain';
import {
  fetchDevices,
  fetchUnheardStores,
  sendTestAlert,
} from '@/services/alertsService';
import { answer, api } from './base';

export const {
  useDevicesQuery,
  useUnheardStoresQuery,
  useSendTestAlertMutation,
} = api.injectEndpoints({
  endpoints: (build) => ({
    devices: build.query<Device[], void>({
      queryFn: () => answer(fetchDevices()),
    }),
    unheardStores: build.query<UnheardStore[], { island?: Island }>({
      queryFn: ({ island }) => answer(fetchUnheardStores(island)),
    }),
    sendTestAlert: build.mutation<null, void>({
      queryFn: () => answer(sendTestAlert()),
    }),
  }),
});
