import CREDITS from '../../content/legal/credits.json' with { type: 'json' };
import { ListGroup, ListRow, Screen, ScreenHeader, Typography } from '../ui/index.js';

export function CreditsScreen({ navigation }) {
  return (
    <Screen header={<ScreenHeader title="Credits" onBack={navigation.goBack} />}>
      <Typography color="textSecondary">{CREDITS.introduction}</Typography>
      <ListGroup title="Methods">
        {CREDITS.methods.map((method) => (
          <ListRow key={method.title} {...method} />
        ))}
      </ListGroup>
      <ListGroup title="Licenses">
        {CREDITS.licensedWorks.map(({ id, icon, tone, title, subtitle }) => (
          <ListRow
            key={id}
            icon={icon}
            tone={tone}
            title={title}
            subtitle={subtitle}
            onPress={() => navigation.navigate('License', { workId: id })}
          />
        ))}
      </ListGroup>
    </Screen>
  );
}
