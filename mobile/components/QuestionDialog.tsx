import { useEffect } from 'react';
import { Keyboard, Modal, Platform, ScrollView, StyleSheet, View } from 'react-native';
import { maxWidth, radius, space, themedStyles } from '../styles';
import { Button } from './Button';
import type { OpenQuestion } from './prompts';
import { Text } from './Text';

export function QuestionDialog({ question }: { question: OpenQuestion }) {
  const styles = useStyles();
  const { title, message, choices, cancelLabel = 'Cancel', answer } = question;
  useEffect(() => Keyboard.dismiss(), []);

  const dialog = (
    <View
      // Takes the first focus, so that a stray Enter cannot choose.
      tabIndex={-1}
      accessibilityViewIsModal
      onAccessibilityEscape={() => answer()}
      style={[StyleSheet.absoluteFill, styles.scrim]}
    >
      <ScrollView style={styles.dialog} contentContainerStyle={styles.content} bounces={false}>
        <Text role="heading" variant="heading">
          {title}
        </Text>
        {message ? <Text tone="quiet">{message}</Text> : null}
        <View style={styles.choices}>
          {choices.map(({ label, variant }, index) => (
            <Button
              key={label}
              label={label}
              variant={variant ?? (index === 0 ? 'filled' : 'plain')}
              onPress={() => answer(index)}
            />
          ))}
          <Button label={cancelLabel} variant="plain" onPress={() => answer()} />
        </View>
      </ScrollView>
    </View>
  );

  // iOS cannot dismiss a modal and its parent at once, which an answer that closes a sheet would do.
  // The others need the modal, for the back button and Escape.
  if (Platform.OS === 'ios') return dialog;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={() => answer()}
    >
      {dialog}
    </Modal>
  );
}

const useStyles = themedStyles(({ colours }) => ({
  scrim: {
    alignItems: 'center',
    justifyContent: 'center',
    padding: space.xl,
    backgroundColor: colours.scrim,
  },
  dialog: {
    flexGrow: 0,
    width: '100%',
    maxWidth: maxWidth.form,
    borderRadius: radius.sheet,
    backgroundColor: colours.card,
  },
  content: { padding: space.xl, gap: space.sm },
  choices: { gap: space.sm, marginTop: space.md },
}));
