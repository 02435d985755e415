import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { Button, Card, Heading, Icon, Typography, useStyles } from '../ui/index.js';
import { NumberMarker } from './NumberMarker.js';

// A caution that tells the reader to call for help links to the crisis numbers.
const URGENT_HELP_PATTERN = /emergency|crisis line/i;

const COMPONENTS_BY_BLOCK_TYPE = {
  paragraph: ParagraphBlock,
  heading: HeadingBlock,
  example: ExampleBlock,
  steps: StepsBlock,
  caution: CautionBlock,
};

export function LessonBlock({ block }) {
  const Block = COMPONENTS_BY_BLOCK_TYPE[block.type];
  return <Block {...block} />;
}

function ParagraphBlock({ text }) {
  return <Typography variant="reading">{text}</Typography>;
}

function HeadingBlock({ text }) {
  const styles = useStyles(createStyles);
  return (
    <Heading variant="section" style={styles.heading}>
      {text}
    </Heading>
  );
}

function ExampleBlock({ text }) {
  const styles = useStyles(createStyles);
  return (
    <View style={styles.example}>
      <Typography variant="overline" color="gold">
        For example
      </Typography>
      <Typography variant="reading">{text}</Typography>
    </View>
  );
}

function StepsBlock({ items }) {
  const styles = useStyles(createStyles);
  return (
    <View style={styles.steps}>
      {items.map((text, index) => (
        <View key={index} accessible style={styles.step}>
          <NumberMarker number={index + 1} />
          <Typography variant="reading" style={styles.flexibleText}>
            {text}
          </Typography>
        </View>
      ))}
    </View>
  );
}

function CautionBlock({ text }) {
  const navigation = useNavigation();
  const styles = useStyles(createStyles);
  return (
    <Card tone="red" style={styles.caution}>
      <View style={styles.cautionHeader}>
        <Icon name="alert-circle" size={18} color="red" />
        <Heading variant="overline" color="red" style={styles.flexibleText}>
          Take care
        </Heading>
      </View>
      <Typography>{text}</Typography>
      {URGENT_HELP_PATTERN.test(text) && (
        <Button
          isSmall
          variant="secondary"
          icon="phone"
          label="Get help now"
          onPress={() => navigation.navigate('Crisis')}
          style={styles.helpButton}
        />
      )}
    </Card>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    heading: { marginTop: 8, marginBottom: -8 },
    example: {
      gap: 6,
      marginVertical: 4,
      paddingLeft: 16,
      borderLeftWidth: 3,
      borderLeftColor: colors.highlight,
    },
    steps: { gap: 12 },
    step: { flexDirection: 'row', gap: 12 },
    flexibleText: { flex: 1 },
    caution: { gap: 8, borderWidth: 1, borderColor: colors.red },
    cautionHeader: { flexDirection: 'row', alignItems: 'center', gap: 8 },
    helpButton: { alignSelf: 'flex-start', marginTop: 4 },
  });
