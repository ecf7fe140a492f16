export type Permissions = {
  /** Never prompts. */
  hasBluetooth: () => Promise<boolean>;
  /** Prompts where this Android version needs it and the system still lets us ask. */
  requestBluetooth: () => Promise<boolean>;
  /** A refusal only hides the ongoing notification, so there is no answer to wait for. */
  requestNotifications: () => void;
  openAppSettings: () => void;
};
