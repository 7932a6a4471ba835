import type {Providers} from '../src/services/providers';

export const fakeProviders: Providers = {};
