import { Children, Fragment } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from './Card.js';
import { Divider } from './Divider.js';
import { Heading } from './Typography.js';

/** A card of rows with hairlines between them, under an optional overline. */
export function ListGroup({ title, children, ...cardProps }) {
  return (
    <View style={styles.group}>
      {title && (
        <Heading variant="overline" style={styles.title}>
          {title}
        </Heading>
      )}
      <Card style={styles.card} {...cardProps}>
        {Children.toArray(children).map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: 8 },
  title: { marginTop: 6 },
  card: { paddingHorizontal: 16, paddingVertical: 3, gap: 0 },
});
