import { resetPhone } from './fakePhone';

jest.mock('expo-audio', () => require('./fakePhone').fakeAudio);
jest.mock('expo-keep-awake', () => require('./fakePhone').fakeKeepAwake);
jest.mock('expo-notifications', () =>
  require('./fakePhone').fakeNotifications(),
);
jest.mock('react-native-notify-kit', () =>
  require('./fakePhone').fakeNotifyKit(),
);
jest.mock('../../assets/sounds/new_order.wav', () => 'new_order');
jest.mock('../../assets/sounds/cancelled.wav', () => 'cancelled');
jest.mock('../../assets/sounds/warning.wav', () => 'warning');

beforeEach(resetPhone);
