import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Asset } from 'expo-asset';
import { createRoot } from 'react-dom/client';

import { Rig } from '../rig/Rig';
import { steerArmByKeys } from './input/steerArmByKeys';
import { MARK_URL } from './mark';
import { Page } from './Page';
import './base.css';

export function showPage(): void {
  for (const [weight, font] of Object.entries({ 400: Inter_400Regular, 600: Inter_600SemiBold })) {
    document.fonts.add(new FontFace('Inter', `url("${Asset.fromModule(font).uri}")`, { weight, display: 'swap' }));
  }
  document.querySelector('link[rel=icon]')?.setAttribute('href', MARK_URL);

  const rig = new Rig();
  window.preview = { transcript: rig.transcript, clock: rig.clock, boot: rig.boot };
  steerArmByKeys(window, rig);

  const root = document.getElementById('root');
  if (root) createRoot(root).render(<Page rig={rig} />);
}
