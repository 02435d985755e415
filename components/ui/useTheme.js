import { useContext } from 'react';
import { ColorSchemeContext } from '../../contexts/ColorSchemeContext.js';
import { PALETTES } from './theme.js';

const styleCaches = { light: new WeakMap(), dark: new WeakMap(), night: new WeakMap() };

export function useColors() {
  return PALETTES[useContext(ColorSchemeContext)];
}

export function useIsDarkScheme() {
  return useContext(ColorSchemeContext) !== 'light';
}

/** Returns the tinted fill of `tone`, or without it the outlined neutral surface. */
export function useSurfaceStyle(tone) {
  const colors = useColors();
  return tone
    ? { backgroundColor: colors[`${tone}Container`] }
    : { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.outline };
}

/** Returns createStyles(colors), computed once per color scheme. */
export function useStyles(createStyles) {
  return getCachedStyles(useContext(ColorSchemeContext), createStyles);
}

function getCachedStyles(scheme, createStyles) {
  const cache = styleCaches[scheme];
  if (!cache.has(createStyles)) {
    cache.set(createStyles, createStyles(PALETTES[scheme]));
  }
  return cache.get(createStyles);
}
