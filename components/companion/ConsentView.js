import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useViewport } from '../../contexts/ViewportContext.js';
import { ChatBubbles } from '../illustrations/ChatBubbles.js';
import { Button, Heading, Notice, ScrollContent, Typography } from '../ui/index.js';
import { CompanionDisclosure } from './CompanionDisclosure.js';
import { useConsentMutation } from './useCompanion.js';

export function ConsentView() {
  const navigation = useNavigation();
  const { isCompact, hasLargeText } = useViewport();
  const consentMutation = useConsentMutation();

  // The button scrolls with the disclosure, so that it cannot be reached without passing it.
  return (
    <ScrollContent contentStyle={styles.content}>
      <View style={styles.introduction}>
        <View style={styles.text}>
          <Heading variant="section">Talk it through, at any hour</Heading>
          <Typography variant="secondary">Three things to know before you start.</Typography>
        </View>
        {!hasLargeText && <ChatBubbles width={isCompact ? 110 : 170} />}
      </View>
      <CompanionDisclosure />
      {consentMutation.isError && (
        <Notice tone="red" message="That didn’t save. Please try again." />
      )}
      <View>
        <Button
          label="I’m 18 or older and I agree"
          onPress={() => consentMutation.mutate({ isGranted: true })}
        />
        <Button
          isSmall
          variant="text"
          label="Privacy policy"
          onPress={() => navigation.navigate('Privacy')}
        />
      </View>
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: 0 },
  introduction: { flexGrow: 1, flexDirection: 'row', alignItems: 'center', gap: 8 },
  text: { flex: 1, gap: 4 },
});
