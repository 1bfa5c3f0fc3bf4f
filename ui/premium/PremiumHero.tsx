import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, LinearGradient, Path, Stop } from 'react-native-svg';

import { GUTTER, RADIUS, useTheme } from '@/theme';
import { AppText } from '@/ui/common/AppText';
import { GradientView } from '@/ui/common/GradientView';

const RING_RADII = [36, 76, 116, 156, 196, 236, 276];
// A supercell with a hook echo, from light rain to its hail core.
const ECHO_CONTOURS = [
  {
    color: '#2E89C4',
    path: 'M176 92C186 52 232 24 280 16C322 9 346 24 334 50C322 78 282 98 244 106C232 109 226 112 228 117C242 124 238 152 210 153C178 154 168 124 176 92Z',
  },
  {
    color: '#5FC38E',
    path: 'M182 93C191 59 230 35 270 29C304 24 320 36 310 55C299 76 270 93 238 100C216 105 208 114 214 121C234 122 233 146 210 147C183 148 175 121 182 93Z',
  },
  {
    color: '#FCF07A',
    path: 'M187 94C195 66 226 46 256 42C282 39 292 49 284 63C275 79 256 90 232 95C208 101 200 116 207 126C226 120 228 141 210 142C187 142 181 118 187 94Z',
  },
  {
    color: '#EE7231',
    path: 'M191 95C198 73 221 56 243 53C262 51 269 59 263 69C256 81 242 87 226 91C203 98 192 116 204 132C218 122 224 137 210 138C190 138 186 116 191 95Z',
  },
  { color: '#B01E33', path: 'M198 92C203 76 219 64 235 62C249 61 252 68 245 75C234 85 212 84 198 92Z' },
  { color: '#F09BEA', path: 'M214 78C218 71 227 67 234 68C237 73 226 79 214 78Z' },
];

export function PremiumHero({ hasIllustration }: { hasIllustration: boolean }): ReactNode {
  const { inverseAccent } = useTheme().colors;
  return (
    <GradientView gradient="navy" style={[styles.card, hasIllustration && styles.illustratedCard]}>
      {hasIllustration && (
        <View aria-hidden style={StyleSheet.absoluteFill}>
          <Svg width="100%" height={300} viewBox="0 0 358 270" preserveAspectRatio="xMidYMin slice">
            <Defs>
              <LinearGradient id="beam" x1="0.6" y1="1" x2="0.4" y2="0.3">
                <Stop offset={0} stopColor={inverseAccent} stopOpacity={0.3} />
                <Stop offset={1} stopColor={inverseAccent} stopOpacity={0} />
              </LinearGradient>
            </Defs>
            <Path d="M72 104L200 -60L380 -60L380 62Z" fill="url(#beam)" />
            {ECHO_CONTOURS.map(({ color, path }) => (
              <Path key={color} d={path} fill={color} />
            ))}
            {RING_RADII.map((radius) => (
              <Circle
                key={radius}
                cx={72}
                cy={104}
                r={radius}
                fill="none"
                stroke={inverseAccent}
                strokeOpacity={0.14}
              />
            ))}
            <Circle cx={72} cy={104} r={5} fill={inverseAccent} />
          </Svg>
        </View>
      )}
      <AppText variant="sectionLabel" color="inverseAccent">
        Rainsweep Premium
      </AppText>
      <AppText variant="headline" color="inverseText">
        See inside the storm
      </AppText>
      <AppText color="inverseSecondaryText">The radar data that forecasters use.</AppText>
    </GradientView>
  );
}

const styles = StyleSheet.create({
  card: { gap: 3, padding: GUTTER + 2, borderRadius: RADIUS.card, overflow: 'hidden' },
  illustratedCard: { paddingTop: 200 },
});
