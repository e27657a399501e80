import { createContext } from 'react';

export const MAX_FONT_SCALE = 2;

/** Headers and footers do not scroll. Any larger, they leave no room for a field above the keyboard. */
export const MAX_BAR_FONT_SCALE = 1.4;

/** The largest multiple of its size at which a Text below it is drawn. */
export const FontScaleLimit = createContext(MAX_FONT_SCALE);
