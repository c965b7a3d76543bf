import { createContext } from 'react';

/** False while another route covers the screen. A screen outside the navigator is never covered. */
export const ScreenFocusContext = createContext(true);
