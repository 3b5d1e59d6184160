import { useState } from 'react';
import { Button } from '../../components';
import { JoinSheet } from './JoinSheet';

export function JoinButton() {
  const [open, setOpen] = useState(false);
  return (
    <>
      <Button variant="link" icon="people" label="Help on a colleague’s job" onPress={() => setOpen(true)} />
      {open && <JoinSheet onClose={() => setOpen(false)} />}
    </>
  );
}
