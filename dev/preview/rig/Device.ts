import { Timer, type Clock } from '@wristwand/hid';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { HardwareEvents } from '@/platform/hardware/Hardware';
import type { PairingRequest } from '@/platform/hid/HidDevice';
import type { OngoingNotice, Presence } from '@/platform/lifecycle/Lifecycle';
import type { Platform } from '@/platform/Platform';
import type { Session } from '@/session/createSession';

import { createStandInPlatform, type StandInPlatform } from '../../../test/standIns/platform';
import { ANSWER_MS, type NearbyHost } from '../../../test/standIns/StandInHid';
import type { Computer } from '../../computer/Computer';
import type { Setup } from './address';
import type { Arm } from './Arm';
import { bonds, documents } from './browserStorage';
import { applyConditions } from './conditions';
import { DISPLAYS } from './displays';
import { COMPUTER_ADDRESS, sampleComputer, sampleTv } from './sampleHosts';
import { Sensors } from './Sensors';

export const MS_PER_SPOKEN_WORD = 250;

export type Surroundings = { clock: Clock; arm: Arm; computer: Computer };

/** What can be seen of the device from outside the app. */
export type DeviceStatus = {
  radioOn: boolean;
  discoverable: boolean;
  request: PairingRequest | null;
  bonded: boolean;
  connected: boolean;
  presence: Presence;
  notice: OngoingNotice | null;
  listening: boolean;
  sensing: boolean;
};

/** The watch or phone for one run of the app: its stand-ins, wired to the arm and the computer. */
export class Device {
  readonly platform: StandInPlatform;
  readonly session: Session;
  readonly sensors: Sensors;
  readonly status: StoreApi<DeviceStatus>;
  private readonly host: NearbyHost;
  private readonly computer: Computer;
  private readonly nextWord: Timer;
  private running = true;

  constructor({ clock: pageClock, arm, computer }: Surroundings, setup: Setup, startApp: (platform: Platform) => Session) {
    const clock: Clock = { now: pageClock.now, after: (ms, task) => pageClock.after(ms, () => this.running && task()) };
    this.computer = computer;
    this.nextWord = new Timer(clock);
    this.host = sampleComputer(setup.host, bonds.get(COMPUTER_ADDRESS) === 'true');
    this.platform = createStandInPlatform({
      clock,
      formFactor: DISPLAYS[setup.screen].formFactor,
      hosts: setup.conditions.includes('absentTv') ? [this.host, sampleTv()] : [this.host],
      disk: documents,
    });
    this.arrange(setup);

    const { hid, lifecycle, motion, speech } = this.platform;
    this.status = createStore(() => this.look());
    this.sensors = new Sensors(clock, motion, arm, () => this.session.stores.saved.getState().settings.wearMode);
    hid.air.on('report', ({ id, bytes }) => computer.receive(id, bytes));
    hid.air.on('changed', this.refresh);
    // A computer calls its new mouse as soon as they are paired.
    hid.on('bondChanged', ({ address, bonded }) => bonded && clock.after(ANSWER_MS, () => hid.connectFrom(address)));
    lifecycle.on('presenceChanged', this.refresh);
    for (const source of [lifecycle.shade, motion.power, speech.microphone]) source.on('changed', this.refresh);

    this.session = startApp(this.platform);
  }

  arrange({ conditions, speech }: Setup): void {
    applyConditions(conditions, this.platform, this.host);
    this.platform.speech.failure = speech === 'heard' ? null : speech;
  }

  /** The crown, the keys and touches reach the app only while it is shown. */
  handle<Name extends keyof HardwareEvents>(name: Name, event: HardwareEvents[Name]): void {
    const { hardware, lifecycle } = this.platform;
    if (lifecycle.presence() === 'shown') hardware.emit(name, event);
  }

  /** Says the text into the microphone a word at a time, then falls silent. */
  say(text: string, wordsSaid = 1): void {
    const { speech } = this.platform;
    const words = text.match(/\s*\S+\s*/g) ?? [];
    if (wordsSaid > words.length) return speech.fallSilent();
    speech.hear(words.slice(0, wordsSaid).join(''));
    this.nextWord.set(MS_PER_SPOKEN_WORD, () => this.say(text, wordsSaid + 1));
  }

  /** As when Android ends the process: the app gets no warning, and none of its timers fires again. */
  kill(): void {
    this.running = false;
    this.computer.detach();
  }

  private look(): DeviceStatus {
    const { hid, lifecycle, motion, speech } = this.platform;
    return {
      radioOn: hid.isRadioOn(),
      discoverable: hid.discoverable,
      request: hid.request,
      bonded: this.host.bonded,
      connected: hid.connectedTo === COMPUTER_ADDRESS,
      presence: lifecycle.presence(),
      notice: lifecycle.notice,
      listening: speech.listening,
      sensing: motion.rate !== null,
    };
  }

  private readonly refresh = (): void => {
    if (!this.running) return;
    const { hid } = this.platform;
    const status = this.look();
    this.status.setState(status);
    bonds.set(COMPUTER_ADDRESS, String(status.bonded));
    if (!status.listening) this.nextWord.clear();

    if (status.connected === this.computer.attached) return;
    if (!status.connected) this.computer.detach();
    else if (hid.descriptor) {
      this.computer.attach(hid.descriptor, ([leds = 0]) => hid.emit('ledsChanged', { address: COMPUTER_ADDRESS, leds }));
    }
  };
}
