import { Asset } from 'expo-asset';

import mark from '@/assets/mark.svg';

export const MARK_URL = Asset.fromModule(mark).uri;
