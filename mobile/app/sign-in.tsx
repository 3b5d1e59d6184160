import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { Image, StyleSheet } from 'react-native';
import { Button, FormText, Notice, Row, Screen, Stack, Text } from '../components';
import { useSignIn } from '../features/account/useSignIn';
import { space } from '../styles';

export function SignInScreen() {
  const { form, submit, expired } = useSignIn();
  const { control, formState } = form;
  const server = useWatch({ control, name: 'server' });
  const [changingServer, setChangingServer] = useState(false);
  const refusal = formState.errors.root?.message;

  return (
    <Screen width="form">
      <Stack gap="lg" style={styles.form}>
        <Stack gap="xs" align="center" style={styles.brand}>
          <Image alt="" source={require('../assets/logo.png')} style={styles.logo} />
          <Text role="heading" aria-level={1} variant="title" centred>
            Workshop Technician
          </Text>
          <Text tone="quiet" centred>
            Clock on, inspect and quote.
          </Text>
        </Stack>
        {expired && !refusal && (
          <Notice message="You were signed out. Sign in again, and any unsent work will sync." />
        )}
        <FormText
          control={control}
          name="email"
          label="E-mail"
          inputMode="email"
          autoComplete="username"
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('password')}
        />
        <FormText
          password
          control={control}
          name="password"
          label="Password"
          autoComplete="current-password"
          enterKeyHint="go"
          onSubmitEditing={submit}
        />
        {changingServer || !server || formState.errors.server ? (
          <FormText
            control={control}
            name="server"
            label="Server address"
            hint="Your workshop controller has this."
            placeholder="workshop.example.com"
            inputMode="url"
            autoCapitalize="none"
            autoCorrect={false}
            onFocus={() => setChangingServer(true)}
            onSubmitEditing={submit}
          />
        ) : (
          <Row style={styles.server}>
            <Text variant="small" tone="quiet" grow numberOfLines={1}>
              Server: {server.replace(/^https?:\/\//, '')}
            </Text>
            <Button
              compact
              variant="link"
              label="Change"
              aria-label="Change server"
              onPress={() => setChangingServer(true)}
            />
          </Row>
        )}
        {refusal && <Notice tone="urgent" message={refusal} />}
        <Button label="Sign in" busy={formState.isSubmitting} onPress={submit} />
        <Text variant="small" tone="quiet" centred>
          Your controller can reset a forgotten password.
        </Text>
      </Stack>
    </Screen>
  );
}

const styles = StyleSheet.create({
  form: { flexGrow: 1, justifyContent: 'center' },
  brand: { marginBottom: space.lg },
  logo: { width: 80, height: 80, marginBottom: space.md },
  server: { marginVertical: -space.sm, marginRight: -space.md },
});
