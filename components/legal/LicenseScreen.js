import { Fragment } from 'react';
import CREDITS from '../../content/legal/credits.json' with { type: 'json' };
import LICENSES from '../../content/legal/licenses.json' with { type: 'json' };
import { Card, Heading, Screen, ScreenHeader, Typography } from '../ui/index.js';

export function LicenseScreen({ navigation, route }) {
  const work = CREDITS.licensedWorks.find(({ id }) => id === route.params.workId);
  return (
    <Screen header={<ScreenHeader title={work.title} onBack={navigation.goBack} />}>
      <Typography color="textSecondary">{work.description}</Typography>
      {work.notices.map(({ licenseId, copyrights }) => (
        <Fragment key={licenseId}>
          <Card tone={work.tone}>
            <Heading variant="cardTitle">{LICENSES[licenseId].name}</Heading>
            <Paragraphs texts={copyrights} />
          </Card>
          <Paragraphs texts={LICENSES[licenseId].paragraphs} />
        </Fragment>
      ))}
    </Screen>
  );
}

function Paragraphs({ texts }) {
  return texts.map((text) => (
    <Typography key={text} variant="secondary" color="textPrimary">
      {text}
    </Typography>
  ));
}
