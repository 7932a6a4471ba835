import type {Providers} from '../src/services/providers';
import {fakeBilling} from './fakeBilling';
import {fakePush} from './fakePush';

export const fakeProviders: Providers = {billing: fakeBilling, push: fakePush};
