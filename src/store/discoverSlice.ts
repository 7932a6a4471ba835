import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {Place} from '../components/location/place';

/** `automatic` uses the device's position if that is already permitted. */
export type OriginChoice = 'automatic' | 'device' | 'home' | Place;

export type MapLayer = 'people' | 'events' | 'venues';

export interface PeopleFilters {
  /** Null is unlimited. */
  radiusKm: number | null;
  kinkIds: string[];
  minAge: number | null;
  maxAge: number | null;
  minVerificationRank: number;
  isRecentlyActive: boolean;
  hasActiveTrip: boolean;
}

export const DEFAULT_FILTERS: PeopleFilters = {
  radiusKm: 50,
  kinkIds: [],
  minAge: null,
  maxAge: null,
  minVerificationRank: 0,
  isRecentlyActive: false,
  hasActiveTrip: false,
};

interface DiscoverState {
  origin: OriginChoice;
  filters: PeopleFilters;
  mapLayers: Record<MapLayer, boolean>;
}

const initialState: DiscoverState = {
  origin: 'automatic',
  filters: DEFAULT_FILTERS,
  mapLayers: {people: true, events: true, venues: true},
};

export const discoverSlice = createSlice({
  name: 'discover',
  initialState,
  reducers: {
    setSearchOrigin: (state, action: PayloadAction<OriginChoice>) => {
      state.origin = action.payload;
    },
    updateFilters: (state, action: PayloadAction<Partial<PeopleFilters>>) => {
      Object.assign(state.filters, action.payload);
    },
    toggleMapLayer: (state, {payload: layer}: PayloadAction<MapLayer>) => {
      state.mapLayers[layer] = !state.mapLayers[layer];
    },
  },
});

export const {setSearchOrigin, updateFilters, toggleMapLayer} =
  discoverSlice.actions;
