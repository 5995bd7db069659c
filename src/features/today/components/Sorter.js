// The only way to the gesture and animation libraries, which are large and arrive when the cards are first arranged.
import { StyleSheet } from 'react-native';
import DraggableFlatList from 'react-native-draggable-flatlist';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

// What a finger travels before the drag begins is lost, and the row would trail it by that much.
const FOLLOW_FROM_PX = 1;

// Without a bounce, a row has landed and is saved before the next can be picked up.
const LANDING = { damping: 40, mass: 0.4, stiffness: 600, overshootClamping: true, energyThreshold: 1e-3 };

/** A short list of strings. It never scrolls itself: in a browser the library drops rows in the wrong place once it has. */
export function Sorter(list) {
  return (
    <GestureHandlerRootView style={styles.root}>
      <DraggableFlatList
        scrollEnabled={false}
        activationDistance={FOLLOW_FROM_PX}
        keyExtractor={(item) => item}
        animationConfig={LANDING}
        {...list}
      />
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flexGrow: 0 } });
