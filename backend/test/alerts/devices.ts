import { eventually } from '../support';

export async function deviceStates(vendor) {
  const { body } = await vendor.get('/alerts/devices').expect(200);
  return body.items.map((device) => device.state);
}

/** Opens a socket that reports `canAlert`, and waits until the database knows. */
export async function connectDevice(api, vendor, canAlert = true) {
  const socket = await api.socket(vendor);
  socket.send('heartbeat', { can_alert: canAlert });
  await untilDeviceIs(api, vendor, canAlert ? 'listening' : 'muted');
  return socket;
}

export async function untilDeviceIs(api, vendor, state) {
  await eventually(async () => {
    await api.sweep();
    const { body } = await vendor.get('/alerts/devices').expect(200);
    expect(body.items.find((device) => device.current).state).toBe(state);
  });
  await api.sweep();
}
