export { Timer, type Cancel, type Clock } from './clock';
export { REPORT_DESCRIPTOR, REPORT_ID } from './descriptor';
export { HidSender, type HeldInput } from './HidSender';
export { RATE, type Rate } from './RateLimit';
export { MAX_STEP, TAP_MS, type Transport } from './reports';
export { BUTTON, KEY, LED, MEDIA_KEY } from './usages';
export { splitCharacters, plainText } from './text/characters';
export { Typist } from './text/Typist';
export { canType } from './text/usLayout';
