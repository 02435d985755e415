import { StyleSheet, View } from 'react-native';
import { useSosActions } from '../../contexts/SosContext.js';
import { Button, Screen } from '../ui/index.js';

export function SosOverlay() {
  const { closeSos } = useSosActions();
  return (
    <View style={StyleSheet.absoluteFill}>
      <Screen action={<Button label="It passed" onPress={closeSos} />} />
    </View>
  );
}
