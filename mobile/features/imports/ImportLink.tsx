import { useNavigation } from '@react-navigation/native';
import { ListRow } from '../../components';

/** A dealership without planner sync starts every day here. */
export function ImportLink() {
  const navigation = useNavigation();
  return (
    <ListRow
      icon="cloud-upload-outline"
      title="Import jobs"
      detail="From your planner’s CSV or Excel file"
      onPress={() => navigation.navigate('AdminImports')}
    />
  );
}
