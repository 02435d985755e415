import { StyleSheet, View } from 'react-native';
import {
  BulletList,
  Heading,
  ListGroup,
  ListRow,
  Screen,
  ScreenHeader,
  Typography,
} from '../ui/index.js';

/** `page` is { title, highlights, sections }, as in content/legal. */
export function LegalPage({ page, action, onBack }) {
  return (
    <Screen header={<ScreenHeader title={page.title} onBack={onBack} />} action={action}>
      <ListGroup title="In short">
        {page.highlights.map((highlight) => (
          <ListRow key={highlight.title} {...highlight} />
        ))}
      </ListGroup>
      {page.sections.map((section) => (
        <LegalSection key={section.heading} {...section} />
      ))}
    </Screen>
  );
}

function LegalSection({ heading, paragraphs = [], listItems }) {
  return (
    <View style={styles.section}>
      <Heading variant="section">{heading}</Heading>
      {paragraphs.map((paragraph) => (
        <Typography key={paragraph}>{paragraph}</Typography>
      ))}
      {listItems && <BulletList texts={listItems} bulletColor="gold" />}
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: 10, marginTop: 12 } });
