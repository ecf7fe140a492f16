const LONG_PRESS = { delay: 800 };

async function visitGateStates({ openPreview, visitState, app, device }) {
  await openPreview('fresh', ['unsupported']);
  await visitState('unsupported', "This watch can't act as a Bluetooth mouse.");
  await openPreview('fresh', ['permissionsDenied', 'bluetoothOff', 'profileBusy']);
  await visitState('permission', 'Bluetooth permission needed');
  await device.set('permissionsDenied', false);
  await app.button('Retry').click();
  await visitState('bluetooth-off', 'Turn on Bluetooth');
  await app.button('Turn on Bluetooth').click();
  await visitState('profile-busy', 'Bluetooth is busy');
  await device.set('profileBusy', false);
  await app.button('Retry').click();
  await visitState('no-devices', 'No devices yet.');
}

async function visitPairingStates({ openPreview, visitState, app, device, computer, clock }) {
  await openPreview('fresh', ['notDiscoverable', 'systemPairing']);
  await app.button('Make discoverable').click();
  await visitState('not-discoverable', 'Try again');
  await device.set('notDiscoverable', false);
  await app.button('Try again').click();
  await clock.advance(23_000);
  await visitState('pairing', app.getByRole('timer'));
  await clock.advance(100_000);
  await visitState('pairing-timeout', 'Nothing paired in time.');
  await app.button('Try again').click();
  await computer.pair();
  await visitState('passkey', 'Accept');
  await app.button('Accept').click();
  await visitState('system-confirmation', "Confirm in the system's prompt.");
}

async function visitDeviceStates({ openPreview, visitState, app, device, computer }) {
  const laptopRow = app.host('laptop');
  await openPreview('air', ['absentTv', 'systemForget']);
  await device.press('back');
  await visitState('devices', 'Connected');
  await laptopRow.click(LONG_PRESS);
  await visitState('device-options', 'Disconnect');
  await app.button('Rename').click();
  await app.getByRole('textbox').fill('x'.repeat(33));
  await app.button('Save').click();
  await visitState('rename', 'Use 32 characters or fewer.');
  await app.button('Back').click();
  await app.host('Living room').click();
  await visitState('connecting', 'Connecting…');
  await computer.refuse(true);
  await laptopRow.click();
  await visitState('refused', 'Host refused. Remove pairing on the host and pair again.');
  await laptopRow.click(LONG_PRESS);
  await app.button('Forget').click();
  await visitState('still-paired', 'Still paired');
  await app.button('OK').click();
  await device.set('bluetoothOff', true);
  await visitState('devices-bluetooth-off', 'Bluetooth is off');
}

async function visitSettingsStates({ openPreview, visitState, app, device }) {
  const stabiliseSwitch = app.getByRole('switch', { name: 'Stabilise' });
  await openPreview('fresh');
  await app.button('Help').click();
  await visitState('help', 'airplane mode');
  await app.button('Back').click();
  await app.button('Settings').click();
  await stabiliseSwitch.check();
  await visitState('settings', 'Stabilise');
  await app.button('About & source code').click();
  await visitState('about', 'MIT');
  await app.button('Back').click();
  await device.set('failingDisk', true);
  await stabiliseSwitch.click();
  await visitState('save-failed', "Couldn't save");
}

async function visitAirMouseStates({ openPreview, visitState, app, touch, controlScreen, device, clock }) {
  await openPreview('air');
  await visitState('air-mouse', 'Left');
  await controlScreen.openDrawer('top');
  await visitState('wear-drawer', 'Worn on');
  await device.press('back');
  await clock.advance(1000);
  await controlScreen.selectTool('Dwell click');
  await controlScreen.selectTool('Hold');
  await visitState('holding', 'Holding');
  await controlScreen.selectTool('Slides');
  await touch.tap(app.getByRole('switch', { name: 'Pause' }));
  await visitState('slides-paused', 'Previous');
  await controlScreen.openDrawer('bottom');
  await visitState('tools-drawer', 'Middle click');
  await openPreview(null, ['noGyroscope']);
  await app.host('laptop').click();
  await visitState('no-gyroscope', 'No gyroscope');
}

async function visitModeStates({ openPreview, visitState, app, touch, controlScreen, device, computer, clock }) {
  await openPreview('air');
  await touch.tap(app.mode('air'));
  await visitState('mode-menu', 'Media');
  await touch.tap(app.button('Media'));
  await visitState('media', app.button('Mute'));
  await touch.tap(app.button('Close'));
  await controlScreen.selectMenuItem('Touchpad');
  await visitState('touchpad', 'Tap to click');
  await controlScreen.selectMenuItem('Cursor Keys');
  await visitState('cursor-keys-hint', 'Swipe the centre');
  await touch.down(await touch.at(0.9, 0.5));
  await visitState('cursor-keys', app.mode('keys'));
  await touch.up();
  await device.press('back');
  await app.switchOn('Diagonal cursor keys');
  await controlScreen.selectMenuItem('Cursor Keys');
  await touch.swipe(await touch.at(), { x: -50 });
  await visitState('diagonals', app.button('Up and Left'));
  await clock.hold();
  await computer.switchBluetooth(false);
  await clock.advance(9000);
  await visitState('reconnecting', 'Attempt 2 of 3');
}

async function visitKeyboardStates({ openPreview, visitState, app, controlScreen, device, computer, clock }) {
  await openPreview('keyboard');
  await clock.hold();
  await visitState('keyboard-empty', 'Nothing to send');
  await app.button('Type').click();
  await app.getByRole('textbox').fill('hello é');
  await visitState('editing', 'Will be skipped');
  await app.getByRole('textbox').blur();
  await visitState('keyboard', 'Will be skipped');
  await controlScreen.enterDraftText('A long café story. '.repeat(27));
  await visitState('too-long', '513 / 500');
  await controlScreen.enterDraftText('A long café story.\n'.repeat(5));
  await app.button('Send').click();
  await clock.advance(700);
  await visitState('sending', 'Sending…');
  await app.button('Stop').click();
  await clock.advance(1000);
  await visitState('stopped', '2 characters skipped');
  await app.button('Clear').click();
  await app.button('Speak').click();
  await device.say('nature films about the deep sea from last year or before');
  await clock.advance(2000);
  await visitState('listening', 'deep sea');
  await app.button('Cancel').click();
  await clock.resume();
  await device.setVoice('microphoneDenied');
  await app.button('Speak').click();
  await computer.capsLock.click();
  await clock.advance(1000);
  await visitState('microphone-denied', 'Caps Lock is on');
}

/** Together, these render every screen and state. `visitState` takes a state name and its expected text or locator. */
export const SCENARIOS = {
  gate: visitGateStates,
  pairing: visitPairingStates,
  devices: visitDeviceStates,
  settings: visitSettingsStates,
  airMouse: visitAirMouseStates,
  modes: visitModeStates,
  keyboard: visitKeyboardStates,
};
