import { View } from 'react-native';
import { Waiting } from '../components/Blank.js';
import { loadLater } from '../components/loadLater.js';

// As tall as what is coming, so that nothing under it moves from beneath a finger.
const Room = () => (
  <View style={{ height: 412 }}>
    <Waiting />
  </View>
);

/** A metric over two weeks, three months or a year: `{ metric, until, target?, firstSpan? }`. It arrives on first use. */
export const Trend = loadLater(() => import('./TrendSection.js'), 'TrendSection', Room);
