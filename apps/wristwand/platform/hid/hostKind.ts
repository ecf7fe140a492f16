import type { HostKind } from '@/platform/hid/HidDevice';

// Bluetooth's assigned numbers for the Class of Device.
const MAJOR_MASK = 0x1f00;
const MAJOR = { computer: 0x0100, phone: 0x0200, peripheral: 0x0500, health: 0x0900 };

const SCREENS = new Set([
  0x0424, // Set-top box
  0x042c, // Video recorder
  0x0438, // Monitor
  0x043c, // Display with loudspeaker
  0x0440, // Video conferencing
  0x0448, // Games console
]);

const ACCESSORIES = new Set([
  0x0404, // Headset
  0x0408, // Hands-free kit
  0x0410, // Microphone
  0x0414, // Loudspeaker
  0x0418, // Headphones
  0x041c, // Portable audio
  0x0420, // Car audio
  0x0704, // Wristwatch
]);

/** Null for a device that can't be a host. TV boxes describe themselves loosely, so a doubtful one is kept. */
export function hostKind(deviceClass: number): HostKind | null {
  const major = deviceClass & MAJOR_MASK;
  if (major === MAJOR.computer) return 'computer';
  if (major === MAJOR.phone) return 'phone';
  if (SCREENS.has(deviceClass)) return 'tv';
  if (major === MAJOR.peripheral || major === MAJOR.health || ACCESSORIES.has(deviceClass)) return null;
  return 'other';
}
