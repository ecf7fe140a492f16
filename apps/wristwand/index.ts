import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from '@/App';
import { createAndroidPlatform } from '@/platform/createAndroidPlatform';
import { createSession } from '@/session/createSession';

const session = createSession(createAndroidPlatform());

registerRootComponent(() => createElement(App, { session }));
