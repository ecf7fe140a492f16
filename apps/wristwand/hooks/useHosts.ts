import { useSessionState } from '@/hooks/useAppSession';
import { listHosts, type ListedHost } from '@/session/Hosts';

export function useHosts(): ListedHost[] {
  const bonded = useSessionState('bluetooth', (state) => state.bonded);
  const records = useSessionState('saved', (state) => state.hosts);
  return listHosts(bonded, records);
}

export function useHost(address: string | null): ListedHost | undefined {
  return useHosts().find((host) => host.address === address);
}
