// jest-expo has no mock of expo-intent-launcher, which throws at import without its native half.
export const ActivityAction = { BLUETOOTH_SETTINGS: 'android.settings.BLUETOOTH_SETTINGS' };
export const ResultCode = { Success: -1, Canceled: 0 };
export const startActivityAsync = jest.fn();
