import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useViewport } from '../../contexts/ViewportContext.js';
import { Heading, RADII, Screen, ScreenHeader, Typography } from '../ui/index.js';
import { CoverFrame } from './CoverFrame.js';
import { SLEEP_KIND_LABELS } from './sleepLabels.js';

/** The cover takes the height that the rest leaves. `detail` is shown directly under the title. */
export function PlayerLayout({ item, detail, action, children }) {
  const navigation = useNavigation();
  const { isCompact } = useViewport();

  return (
    <Screen
      header={<ScreenHeader onBack={navigation.goBack} />}
      action={action}
      contentStyle={isCompact ? styles.compactContent : styles.content}
    >
      <CoverFrame itemId={item.id} style={styles.cover} />
      <View>
        <Typography variant="overline" color="gold">
          {SLEEP_KIND_LABELS[item.kind].singular}
        </Typography>
        <Heading>{item.title}</Heading>
        {detail}
      </View>
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: 18 },
  compactContent: { gap: 10 },
  cover: { flexGrow: 1, minHeight: 96, borderRadius: RADII.sheet },
});
