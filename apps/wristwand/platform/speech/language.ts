/** Only a US keyboard's characters can be typed, so this is what is listened for, whatever the device's language. */
export const SPEECH_LANGUAGE = 'en-US';
