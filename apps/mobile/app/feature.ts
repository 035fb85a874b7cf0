import type { Company, User } from '@fob/domain';
import { useNavigation } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type { ComponentType } from 'react';
import type { IconName } from '../ui';
import type { ScreenParams, TabName } from './screen-params';

export type ScreenName = Exclude<keyof ScreenParams, 'Home'>;

export type ScreenProps<Name extends ScreenName> = NativeStackScreenProps<ScreenParams, Name>;

export type Navigation = NativeStackNavigationProp<ScreenParams>;

/** For a tab, or a part of a screen, which is given no `navigation` of its own. */
export function useAppNavigation(): Navigation {
  return useNavigation<Navigation>();
}

export interface Tab {
  icon: IconName;
  component: ComponentType;
  shownTo(user: User, company: Company): boolean;
}

/** What a folder of features/ adds to the app. A component may be `lazy`, to load on first use. */
export interface Feature {
  tabs?: { [Name in TabName]?: Tab };
  screens?: { [Name in ScreenName]?: ComponentType<ScreenProps<Name>> };
  /** Rows for the Settings tab of a user who works in the field. */
  settings?: ComponentType;
}

/** An admin's phone only reads reports. */
export const worksInField = (user: User): boolean => user.role !== 'admin';
