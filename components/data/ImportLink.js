import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { Button } from '../ui/index.js';

export function ImportLink() {
  const navigation = useNavigation();
  return (
    <Button
      isSmall
      variant="text"
      icon="download"
      label="Import my data"
      accessibilityHint="For a file exported from Stillpaw"
      onPress={() => navigation.navigate('Import')}
      style={styles.link}
    />
  );
}

const styles = StyleSheet.create({ link: { paddingHorizontal: 10 } });
