import type {ComponentType} from 'react';

export const ModerationConsole: ComponentType = () => null;
