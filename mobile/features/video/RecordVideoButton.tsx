import { useNavigation } from '@react-navigation/native';
import { Button } from '../../components';

export function RecordVideoButton({ jobId }: { jobId: string }) {
  const navigation = useNavigation();
  return (
    <Button
      grow
      variant="plain"
      icon="videocam-outline"
      label="Record video"
      onPress={() => navigation.navigate('VideoRecorder', { jobId })}
    />
  );
}
