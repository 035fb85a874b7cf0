import type { Feature } from '../../app';
import { SettingsScreen } from './settings-screen';

export const settings: Feature = {
  tabs: { Settings: { icon: 'settings', component: SettingsScreen, shownTo: () => true } },
};
