import { useLayoutEffect, type Context } from 'react';
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';
import type { LayerProps } from './Layer';

// Missing from React Native's types. `Modal` resets it too, so that a list in it does not count as nested.
const { Context: EnclosingScrollView } = ScrollView as unknown as { Context: Context<null> };

/**
 * Not a `Modal`, which is a view controller on iOS. UIKit refuses to present one while another is showing or
 * leaving, and the app then takes no taps, so one sheet could not give way to the next or close with its parent.
 */
export function Layer({ onRequestClose, children }: LayerProps) {
  // Keyboard avoidance inside the layer knows nothing of a keyboard that was already open.
  useLayoutEffect(() => Keyboard.dismiss(), []);
  return (
    <FullWindowOverlay>
      <View
        collapsable={false}
        onAccessibilityEscape={onRequestClose}
        // A touch that nothing here wants must not reach a button that holds the layer.
        onStartShouldSetResponder={() => true}
        style={StyleSheet.absoluteFill}
      >
        <EnclosingScrollView value={null}>{children}</EnclosingScrollView>
      </View>
    </FullWindowOverlay>
  );
}
