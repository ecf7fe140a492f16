import { createContext, use, useEffect, useEffectEvent } from 'react';
import { useStore, type ExtractState } from 'zustand';

import type { ScreenEvents } from '@/session/controls/Controls';
import type { Session } from '@/session/createSession';
import type { Stores } from '@/stores';

export const SessionContext = createContext<Session | null>(null);

export function useAppSession(): Session {
  const session = use(SessionContext);
  if (!session) throw new Error('useAppSession needs a SessionContext above it');
  return session;
}

export function useSessionState<Name extends keyof Stores, Value>(
  name: Name,
  select: (state: ExtractState<Stores[Name]>) => Value,
): Value {
  return useStore(useAppSession().stores[name], select);
}

export function useScreenEvent<Name extends keyof ScreenEvents>(
  name: Name,
  listener: (event: ScreenEvents[Name]) => void,
): void {
  const { screen } = useAppSession().controls;
  const onEvent = useEffectEvent(listener);
  useEffect(() => screen.on(name, (event) => onEvent(event)), [screen, name]);
}
