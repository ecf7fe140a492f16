import { formatAddress, parseAddress, USUAL_SETUP, type Setup } from '../preview/rig/address';

describe('the preview’s address', () => {
  it('holds the whole setup', () => {
    const query = '?screen=phone&start=keys&host=long&speech=noNetwork&with=failingDisk&with=largeText';
    const setup: Setup = {
      screen: 'phone',
      start: 'keys',
      host: 'long',
      speech: 'noNetwork',
      conditions: ['failingDisk', 'largeText'],
    };
    expect(parseAddress(query)).toEqual(setup);
    expect(formatAddress(setup)).toBe(`/${query}`);
  });

  it('leaves out what is usual, and ignores what it doesn’t know', () => {
    expect(formatAddress(USUAL_SETUP)).toBe('/');
    expect(parseAddress('?screen=oval&start=&with=rain&host=toString')).toEqual(USUAL_SETUP);
  });
});
