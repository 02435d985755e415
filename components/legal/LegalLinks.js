import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { Button } from '../ui/index.js';

const ROUTE_NAMES = ['Terms', 'Privacy'];

export function LegalLinks() {
  const navigation = useNavigation();
  return (
    <View style={styles.row}>
      {ROUTE_NAMES.map((routeName) => (
        <Button
          key={routeName}
          isSmall
          variant="text"
          label={routeName}
          onPress={() => navigation.navigate(routeName)}
          style={styles.link}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'center' },
  link: { paddingHorizontal: 10 },
});
