import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useViewport } from '../../contexts/ViewportContext.js';
import { Envelope } from '../illustrations/Envelope.js';
import { Heading, Screen, ScreenHeader, Typography, useBottomBarLayout } from '../ui/index.js';

/** The frame of each account view. The keyboard takes the artwork's space. */
export function AccountLayout({ title, message, isSignedIn = false, action, children }) {
  const navigation = useNavigation();
  const { isCompact, hasLargeText } = useViewport();
  const { isKeyboardVisible } = useBottomBarLayout();
  return (
    <Screen header={<ScreenHeader title="Account" onBack={navigation.goBack} />} action={action}>
      <View style={styles.introduction}>
        {!isKeyboardVisible && <Envelope width={isCompact ? 110 : 280} isVerified={isSignedIn} />}
        <Heading variant="section" align="center">
          {title}
        </Heading>
        <Typography
          variant={hasLargeText ? 'secondary' : 'body'}
          color="textSecondary"
          align="center"
          style={styles.message}
        >
          {message}
        </Typography>
      </View>
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: { alignItems: 'center', gap: 6, marginBottom: 4 },
  message: { alignSelf: 'stretch' },
});
