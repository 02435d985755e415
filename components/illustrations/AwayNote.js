import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';

import { ColorSchemeProvider } from '../../contexts/ColorSchemeContext.js';
import { PawPrint } from './shapes/PawPrint.js';
import { Stroke } from './shapes/Stroke.js';

const MINIMUM_HEIGHT_RATIO = 0.7;
const HORIZONTAL_PADDING_RATIO = 0.1;
const VERTICAL_PADDING_RATIO = 0.16;

/** Grows to fit `children`, which get the light color scheme because the paper is always light. */
export const AwayNote = memo(function AwayNote({ width, children }) {
  const sizeStyle = {
    width,
    minHeight: width * MINIMUM_HEIGHT_RATIO,
    paddingHorizontal: width * HORIZONTAL_PADDING_RATIO,
    paddingVertical: width * VERTICAL_PADDING_RATIO,
  };
  return (
    <View style={[styles.note, sizeStyle]}>
      <View style={StyleSheet.absoluteFill}>
        <Svg
          aria-hidden
          width="100%"
          height="100%"
          viewBox="0 0 200 140"
          preserveAspectRatio="none"
        >
          <Path d="M9 15L197 12L195 120L177 137L7 139Z" fill="#1C2B3A" opacity={0.14} />
          <Path
            d="M9 10L190 7q5 0 5 5L193 114L174 132L8 134q-5 0-5-5L4 15q0-5 5-5Z"
            fill="#FFFAF1"
          />
          <Path d="M193 114L174 132l1-13q0-4 4-4Z" fill="#E9D9BC" />
          <Rect
            x={72}
            y={2}
            width={56}
            height={15}
            rx={1.5}
            fill="#9DBFB3"
            transform="rotate(-3 100 9)"
          />
          <Stroke d="M80 15l5-9M92 14l5-9M104 13.5l5-9M116 13l5-9" color="#DDEBE5" width={2} />
          <PawPrint x={156} y={118} scale={1.9} angle={16} color="#C98F62" />
          <Path d="M134 126c-10-6-4-12 0-7c4-5 10 1 0 7Z" fill="#E5977F" />
        </Svg>
      </View>
      <ColorSchemeProvider scheme="light">{children}</ColorSchemeProvider>
    </View>
  );
});

const styles = StyleSheet.create({ note: { alignItems: 'center', justifyContent: 'center' } });
