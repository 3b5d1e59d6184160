import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components';
import { space } from '../../styles';
import { FindingSheet } from './FindingSheet';

/** The foot of the list, for something that the template does not cover. */
export function AddFinding({ jobId }: { jobId: string }) {
  const [open, setOpen] = useState(false);
  return (
    <View style={styles.foot}>
      <Button variant="plain" icon="add" label="Add a finding" onPress={() => setOpen(true)} />
      {open && <FindingSheet jobId={jobId} onClose={() => setOpen(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({ foot: { padding: space.gutter, paddingTop: space.md } });
