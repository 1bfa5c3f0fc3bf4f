import type { ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';

import { LegendItems, type LegendItem } from '@/ui/layers/common/LegendItems';

import { FRONT_COLORS } from './symbols';

const PART_SIZE = 14;

// Each fills a square of PART_SIZE.
const TRIANGLE = 'M0 6H2.5L7 0.5L11.5 6H14V8H0Z';
const SEMICIRCLE = 'M0 6H2.5A4.5 4.5 0 0 1 11.5 6H14V8H0Z';
const LOWER_SEMICIRCLE = 'M0 8H2.5A4.5 4.5 0 0 0 11.5 8H14V6H0Z';
const DASH = 'M2 6H12V8H2Z';
const LETTER_H = 'M2 1H4.6V5.7H9.4V1H12V13H9.4V8.3H4.6V13H2Z';
const LETTER_L = 'M3.5 1H6.1V10.4H12V13H3.5Z';

const { cold, warm, occluded, trough } = FRONT_COLORS;

function buildItem(label: string, ...parts: [path: string, color: string][]): LegendItem {
  const symbol = (
    <Svg width={parts.length * PART_SIZE} height={PART_SIZE}>
      {parts.map(([path, color], index) => (
        <Path key={index} d={path} fill={color} transform={`translate(${index * PART_SIZE} 0)`} />
      ))}
    </Svg>
  );
  return { label, symbol };
}

const ITEMS = [
  buildItem('Cold', [TRIANGLE, cold], [TRIANGLE, cold]),
  buildItem('Warm', [SEMICIRCLE, warm], [SEMICIRCLE, warm]),
  buildItem('Occluded', [TRIANGLE, occluded], [SEMICIRCLE, occluded]),
  buildItem('Stationary', [TRIANGLE, cold], [LOWER_SEMICIRCLE, warm]),
  buildItem('Trough', [DASH, trough], [DASH, trough]),
  buildItem('High', [LETTER_H, cold]),
  buildItem('Low', [LETTER_L, warm]),
];

export function FrontsLegend(): ReactNode {
  return <LegendItems items={ITEMS} />;
}
