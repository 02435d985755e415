import { useMutation } from '@tanstack/react-query';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../contexts/ServicesContext.js';
import { useAnnouncement } from '../../hooks/useAnnouncement.js';
import { Button, Typography } from '../ui/index.js';

const FAILURE_MESSAGE = 'That didn’t open. From any phone, use:';

/** `contacts` is an array of { label, icon, url, address }. `address` is shown when url fails to open. */
export function ContactButtons({ contacts, variant }) {
  const { links } = useServices();
  const openMutation = useMutation({ mutationFn: (contact) => links.openUrl(contact.url) });
  const address = openMutation.variables?.address;
  useAnnouncement(`${FAILURE_MESSAGE} ${address}`, openMutation.isError);

  return (
    <>
      <View style={styles.buttons}>
        {contacts.map((contact) => (
          <Button
            key={contact.url}
            label={contact.label}
            icon={contact.icon}
            variant={variant}
            onPress={() => openMutation.mutate(contact)}
            style={styles.button}
          />
        ))}
      </View>
      {openMutation.isError && (
        <View>
          <Typography role="alert" variant="secondary" color="textPrimary" align="center">
            {FAILURE_MESSAGE}
          </Typography>
          <Typography selectable variant="title" align="center">
            {address}
          </Typography>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
  button: { flexGrow: 1, maxWidth: '100%', paddingHorizontal: 10 },
});
