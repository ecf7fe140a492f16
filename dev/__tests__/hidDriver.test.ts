import { REPORT_DESCRIPTOR } from '@wristwand/hid';

import { HidDriver } from '../computer/driver/HidDriver';
import { nameOf } from '../computer/driver/usLayout';

const bytes = (hex: string) => Uint8Array.from(Buffer.from(hex.replaceAll(' ', ''), 'hex'));

describe('the computer’s HID driver', () => {
  it('reads signed movement, the wheel and buttons', () => {
    const input = new HidDriver(REPORT_DESCRIPTOR).decode(1, bytes('05 7f 81 ff'));
    expect(input).toMatchObject({ dx: 127, dy: -127, wheel: -1, released: [] });
    expect(input?.pressed.map(nameOf)).toEqual(['Left button', 'Middle button']);
  });

  it('follows the descriptor of another mouse: report 7, with Y before X in twelve bits each', () => {
    const driver = new HidDriver(bytes('0501 0902 a101 8507 0931 0930 1601f8 26ff07 750c 9502 8106 c0'));
    expect(driver.decode(7, bytes('fe 8f 3e'))).toMatchObject({ dx: 1000, dy: -2 });
    expect(driver.encodeLeds(true)).toBeNull();
  });

  it('tells what changed, whichever slot a key is in', () => {
    const driver = new HidDriver(REPORT_DESCRIPTOR);
    driver.decode(2, bytes('02 00 52 4f 00000000'));
    const input = driver.decode(2, bytes('00 00 4f 51 00000000'));
    expect(input?.released.map(nameOf)).toEqual(['Shift', 'Up']);
    expect(input?.pressed.map(nameOf)).toEqual(['Down']);
    driver.decode(3, bytes('2402'));
    expect(driver.held.map(nameOf)).toEqual(['Right', 'Down', 'Back']);
  });

  it('refuses a report of an unknown id or the wrong length', () => {
    const driver = new HidDriver(REPORT_DESCRIPTOR);
    expect(driver.decode(9, bytes('00'))).toBeNull();
    expect(driver.decode(1, bytes('000102'))).toBeNull();
  });

  it.each([
    ['0501 26ff', 'ends inside the item at byte 2'],
    ['0501 a101', "don't balance"],
    ['f4', 'unknown item'],
  ])('refuses the descriptor %s', (hex, problem) => {
    expect(() => new HidDriver(bytes(hex))).toThrow(problem);
  });
});
