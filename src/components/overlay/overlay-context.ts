import { createContext } from 'react';
import type { Dispatch, SetStateAction } from 'react';

/** The ids of a route's overlays, lowest first. */
export const OpenOverlaysContext = createContext<string[]>([]);

export const SetOverlaysContext = createContext<Dispatch<SetStateAction<string[]>>>(() => {});

/** False under another route or overlay. */
export const OnTopContext = createContext(true);
