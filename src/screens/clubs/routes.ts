import type {ScreenRegistry} from '../../navigation/types';

export type ClubRoutes = {
  Club: {clubId: string};
};

export const clubScreens: ScreenRegistry<ClubRoutes> = {};
