import air from './air.json';
import common from './common.json';
import devices from './devices.json';
import gate from './gate.json';
import help from './help.json';
import keyboard from './keyboard.json';
import keys from './keys.json';
import link from './link.json';
import media from './media.json';
import modes from './modes.json';
import pairing from './pairing.json';
import settings from './settings.json';
import touchpad from './touchpad.json';

export const en = { air, common, devices, gate, help, keyboard, keys, link, media, modes, pairing, settings, touchpad };
