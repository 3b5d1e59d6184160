import { useState, type ReactNode } from 'react';
import type { z } from 'zod';
import { Button } from './Button';
import { SectionHeading } from './Header';
import { Icon } from './Icon';
import { Row, Stack } from './Layout';
import { ListRow } from './ListRow';
import { Notice } from './Notice';
import { Sheet } from './Sheet';
import { TextField } from './TextField';

interface Props {
  title: string;
  caption?: string;
  /** Shown above the field. */
  intro?: ReactNode;
  label: string;
  hint?: string;
  schema: z.ZodString;
  /** The text as it stands now. The field follows it until the user types, and saving it unchanged sends nothing. */
  saved?: string | null;
  /** What the field starts with if nothing is saved. */
  draft?: string;
  /** Ready-made wording, under headings. One tap saves it if nothing is typed, and adds to the text otherwise. */
  suggestions?: Record<string, string[]>;
  multiline?: boolean;
  saveLabel?: string;
  /** Resolves to something truthy once the text is safe. */
  onSave: (text: string) => Promise<unknown>;
  /** A second button, which puts the text to another use. */
  other?: Pick<Props, 'label' | 'schema' | 'onSave'>;
  onClose: () => void;
  children?: ReactNode;
}

/** A sheet that asks for one piece of text. */
export function TextSheet(props: Props) {
  const {
    title,
    caption,
    label,
    hint,
    schema,
    suggestions = {},
    multiline,
    saveLabel = 'Save',
    onSave,
    other,
    onClose,
    children,
  } = props;
  const saved = props.saved ?? '';
  const untouched = saved || (props.draft ?? '');
  const [typed, setTyped] = useState<{ text: string; over: string }>();
  const text = typed?.text ?? untouched;
  const [error, setError] = useState<string>();
  const [saving, setSaving] = useState(false);
  const offered = Object.entries(suggestions).filter(([, phrases]) => phrases.length > 0);

  async function save(given: string, use = { schema, onSave }) {
    const parsed = use.schema.safeParse(given);
    if (!parsed.success) return setError(parsed.error.issues[0]?.message);
    if (use !== other && parsed.data === saved) return onClose();
    setSaving(true);
    if (await use.onSave(parsed.data)) onClose();
    else setSaving(false);
  }

  function change(next: string) {
    setTyped({ text: next, over: typed?.over ?? saved });
    setError(undefined);
  }

  return (
    <Sheet
      title={title}
      caption={caption}
      dirty={text.trim() !== untouched}
      onClose={onClose}
      footer={
        <Row wrap>
          {other && (
            <Button
              grow
              variant="plain"
              label={other.label}
              disabled={saving}
              onPress={() => save(text, other)}
            />
          )}
          <Button grow label={saveLabel} busy={saving} onPress={() => save(text)} />
        </Row>
      }
    >
      {typed && saved && saved !== typed.over && !saving && (
        <Notice
          tone="recommended"
          title="Someone has just written this. Saving replaces it."
          message={saved}
        />
      )}
      {props.intro}
      <TextField
        label={label}
        hint={hint}
        error={error}
        multiline={multiline}
        counter={multiline ? (schema.maxLength ?? undefined) : undefined}
        autoFocus={offered.length === 0}
        value={text}
        onChangeText={change}
        onSubmitEditing={multiline || saving ? undefined : () => save(text)}
      />
      {offered.map(([heading, phrases]) => (
        <Stack key={heading} gap="none">
          <SectionHeading minor title={heading} />
          {phrases.map((phrase, index) => (
            <ListRow
              key={phrase}
              role="button"
              title={phrase}
              disabled={saving || text.includes(phrase)}
              right={<Icon name={text.includes(phrase) ? 'checkmark' : 'add'} tone="action" />}
              last={index === phrases.length - 1}
              onPress={() => (text.trim() ? change(`${text.trim()} ${phrase}`) : save(phrase))}
            />
          ))}
        </Stack>
      ))}
      {children}
    </Sheet>
  );
}
