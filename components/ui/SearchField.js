import { StyleSheet } from 'react-native';
import { IconButton } from './IconButton.js';
import { TextField } from './TextField.js';

export function SearchField({ value, onChangeText, ...fieldProps }) {
  return (
    <TextField
      isLabelHidden
      icon="search"
      value={value}
      onChangeText={onChangeText}
      returnKeyType="search"
      trailing={
        value !== '' && (
          <IconButton
            variant="plain"
            icon="x"
            label="Clear search"
            onPress={() => onChangeText('')}
            style={styles.clearButton}
          />
        )
      }
      {...fieldProps}
    />
  );
}

const styles = StyleSheet.create({ clearButton: { marginRight: -12 } });
