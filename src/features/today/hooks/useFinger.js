/** The props for a view that follows a finger which `isHeld` down on one of its children, in place of scrolling. */
export const useFinger = ({ isHeld, onMove, onLift, onCancel }) => ({
  onMoveShouldSetResponderCapture: () => isHeld,
  // True keeps Android's scrolling and its pull to refresh from taking the finger.
  onResponderGrant: () => true,
  onResponderTerminationRequest: () => false,
  onTouchMove: ({ nativeEvent }) => isHeld && onMove(nativeEvent.pageY),
  onTouchEnd: () => isHeld && onLift(),
  onTouchCancel: () => isHeld && onCancel(),
});
