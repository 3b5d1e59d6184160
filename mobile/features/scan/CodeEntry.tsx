import { useState } from 'react';
import { Button, TextField } from '../../components';

interface Props {
  error?: string;
  busy: boolean;
  onFind: (code: string) => void;
}

export function CodeEntry({ error, busy, onFind }: Props) {
  const [code, setCode] = useState('');
  const find = () => code.trim() && onFind(code);
  return (
    <>
      <TextField
        label="Barcode or part number"
        autoCapitalize="characters"
        autoCorrect={false}
        autoFocus
        value={code}
        onChangeText={setCode}
        onSubmitEditing={find}
        error={error}
      />
      <Button label="Find part" busy={busy} disabled={!code.trim()} onPress={find} />
    </>
  );
}
