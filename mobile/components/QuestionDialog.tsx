import { ScrollView, StyleSheet, View } from 'react-native';
import { maxWidth, radius, space, themedStyles } from '../styles';
import { Button } from './Button';
import { Layer } from './Layer';
import type { OpenQuestion } from './prompts';
import { TapShield } from './TapShield';
import { Text } from './Text';

export function QuestionDialog({ question }: { question: OpenQuestion }) {
  const styles = useStyles();
  const { title, message, choices, cancelLabel = 'Cancel', answer } = question;
  return (
    <Layer label={title} onRequestClose={() => answer()}>
      <View
        // Takes the first focus, so that a stray Enter cannot choose.
        tabIndex={-1}
        style={[StyleSheet.absoluteFill, styles.scrim]}
      >
        <ScrollView
          keyboardShouldPersistTaps="handled"
          style={styles.dialog}
          contentContainerStyle={styles.content}
          bounces={false}
        >
          <Text role="heading" aria-level={1} variant="heading">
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
      <TapShield />
    </Layer>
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
